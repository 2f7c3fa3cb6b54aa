import { useNavigation } from '@react-navigation/native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDisplayFormat } from '../../store/projects/projectSelectors';
import { selectSettings, updateSettings } from '../../store/settings/settingsSlice';
import type { AppSettings, MinimumOffcutSize } from '../../types';
import { parseDimension } from '../../utils/validation';
import { useBackupActions } from '../backup/useBackupActions';
import {
  Card,
  ChoiceSection,
  FormBody,
  Icon,
  LengthSettingRow,
  ListRow,
  RowCard,
  Screen,
  ScreenHeader,
  SectionHeader,
  type Choice,
} from '../components';
import { listUnitChoices } from '../projectSettings/choices';

const THEME_CHOICES: Choice<AppSettings['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const OFFCUT_SIZE_ROWS: { key: keyof MinimumOffcutSize; label: string; description: string }[] = [
  { key: 'lengthMm', label: 'Sheet length', description: 'Shorter leftovers count as waste' },
  { key: 'widthMm', label: 'Sheet width', description: 'Narrower leftovers count as waste' },
  { key: 'linearLengthMm', label: 'Length', description: 'For timber, pipe and bar' },
];

function BackupSection() {
  const { startBackup, startRestore, isBusy } = useBackupActions();
  return (
    <>
      <SectionHeader title="Your data" detail={isBusy ? 'Working…' : undefined} />
      <RowCard>
        <ListRow
          leading={<Icon name="tray-arrow-up" color="primary" />}
          title="Back up"
          subtitle="Save your projects, materials and offcut rack as one file."
          onPress={startBackup}
        />
        <ListRow
          leading={<Icon name="backup-restore" color="primary" />}
          title="Restore"
          subtitle="Add a backup’s projects. Nothing here is overwritten."
          onPress={startRestore}
        />
      </RowCard>
    </>
  );
}

export function AppSettingsScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { theme, defaultUnits, minimumOffcutSize } = useAppSelector(selectSettings);
  const format = useAppSelector(state => selectDisplayFormat(state, null));

  return (
    <Screen hasBottomBar={false}>
      <ScreenHeader title="App settings" />
      <FormBody>
        <ChoiceSection
          title="Theme"
          choices={THEME_CHOICES}
          value={theme}
          onChange={value => dispatch(updateSettings({ theme: value }))}
        />
        <ChoiceSection
          title="Units for new projects"
          choices={listUnitChoices(format.fractionDenominator)}
          value={defaultUnits}
          onChange={value => dispatch(updateSettings({ defaultUnits: value }))}
        />

        <SectionHeader title="Smallest offcut to keep" />
        <RowCard key={defaultUnits}>
          {OFFCUT_SIZE_ROWS.map(({ key, label, description }) => (
            <LengthSettingRow
              key={key}
              label={label}
              description={description}
              valueMm={minimumOffcutSize[key]}
              format={format}
              parseText={parseDimension}
              onChange={mm =>
                dispatch(updateSettings({ minimumOffcutSize: { ...minimumOffcutSize, [key]: mm } }))
              }
            />
          ))}
        </RowCard>

        <BackupSection />

        <SectionHeader title="Ripwise" />
        <Card>
          <ListRow
            leading={<Icon name="information-outline" color="primary" />}
            title="About and safety"
            trailing={<Icon name="chevron-right" color="textSecondary" />}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </FormBody>
    </Screen>
  );
}
