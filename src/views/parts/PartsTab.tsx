import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectParts } from '../../store/parts/partsSlice';
import {
  BottomBar,
  Button,
  EmptyState,
  PinnedContent,
  useIsCompactWindow,
  useIsLargeText,
} from '../components';
import { usePartsTransfer } from '../importMapping/usePartsTransfer';
import { OptimizeButton } from '../project/OptimizeButton';
import type { ProjectTabProps } from '../project/projectTab';
import { PartList } from './PartList';
import { PartsIllustration } from './PartsIllustration';

const TRANSFER_BUTTON_PROPS = {
  variant: 'outlined',
  size: 'small',
  shouldIgnoreDoubleTap: true,
  style: { flexGrow: 1, paddingHorizontal: 8 },
} as const;

function TransferButtons({ projectId, hasParts }: { projectId: string; hasParts: boolean }) {
  const { pasteParts, importCsv, exportCsv } = usePartsTransfer(projectId);
  const hasShortLabels = useIsCompactWindow() && hasParts;
  const hasIcons = !useIsLargeText();
  return (
    <View style={[styles.transferButtons, hasParts && styles.aboveList]}>
      <PinnedContent>
        <Button
          label="Paste"
          icon={hasIcons ? 'content-paste' : undefined}
          onPress={pasteParts}
          {...TRANSFER_BUTTON_PROPS}
        />
        <Button
          label={hasShortLabels ? 'Import' : 'Import CSV'}
          accessibilityLabel="Import CSV"
          icon={hasIcons ? 'tray-arrow-down' : undefined}
          onPress={importCsv}
          {...TRANSFER_BUTTON_PROPS}
        />
        {hasParts && (
          <Button
            label={hasShortLabels ? 'Export' : 'Export CSV'}
            accessibilityLabel="Export CSV"
            icon={hasIcons ? 'tray-arrow-up' : undefined}
            onPress={exportCsv}
            {...TRANSFER_BUTTON_PROPS}
          />
        )}
      </PinnedContent>
    </View>
  );
}

export function PartsTab({ projectId, onShowTab }: ProjectTabProps) {
  const navigation = useNavigation();
  const hasParts = useAppSelector(state => selectParts(state, projectId).length > 0);
  const transferButtons = <TransferButtons projectId={projectId} hasParts={hasParts} />;

  return (
    <>
      {hasParts ? (
        <PartList projectId={projectId} header={transferButtons} />
      ) : (
        <EmptyState
          illustration={<PartsIllustration />}
          title="No parts yet"
          message="Add the pieces you need to cut, or bring in a list from a spreadsheet."
        >
          {transferButtons}
        </EmptyState>
      )}
      <BottomBar>
        <Button
          label="Add part"
          icon="plus"
          variant={hasParts ? 'secondary' : 'primary'}
          isStretched
          onPress={() => navigation.navigate('PartForm', { projectId })}
        />
        {hasParts && <OptimizeButton projectId={projectId} onShowTab={onShowTab} />}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  transferButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  aboveList: { paddingTop: 8 },
});
