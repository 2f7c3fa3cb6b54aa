import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectParts } from '../../store/parts/partsSlice';
import { selectDisplayFormat } from '../../store/projects/projectSelectors';
import { selectPartProblems } from '../../store/results/reportSelectors';
import { BottomBar, Button, EmptyState, VirtualList } from '../components';
import { usePartsTransfer } from '../importMapping/usePartsTransfer';
import { OptimizeButton } from '../project/OptimizeButton';
import type { ProjectTabProps } from '../project/projectTab';
import { MaterialHeader } from './MaterialHeader';
import { buildPartListItems } from './partListItems';
import { PartRow } from './PartRow';

const TRANSFER_BUTTON_PROPS = {
  variant: 'outlined',
  size: 'small',
  shouldIgnoreDoubleTap: true,
} as const;

function TransferButtons({ projectId, hasParts }: { projectId: string; hasParts: boolean }) {
  const { pasteParts, importCsv, exportCsv } = usePartsTransfer(projectId);
  return (
    <View style={[styles.transferButtons, !hasParts && styles.centred]}>
      <Button label="Paste" icon="content-paste" onPress={pasteParts} {...TRANSFER_BUTTON_PROPS} />
      <Button
        label="Import CSV"
        icon="tray-arrow-down"
        onPress={importCsv}
        {...TRANSFER_BUTTON_PROPS}
      />
      {hasParts && (
        <Button
          label="Export CSV"
          icon="tray-arrow-up"
          onPress={exportCsv}
          {...TRANSFER_BUTTON_PROPS}
        />
      )}
    </View>
  );
}

export function PartsTab({ projectId, onShowTab }: ProjectTabProps) {
  const navigation = useNavigation();
  const parts = useAppSelector(state => selectParts(state, projectId));
  const problems = useAppSelector(state => selectPartProblems(state, projectId));
  const format = useAppSelector(state => selectDisplayFormat(state, projectId));
  const items = useMemo(() => buildPartListItems(parts), [parts]);
  const hasParts = parts.length > 0;
  const transferButtons = <TransferButtons projectId={projectId} hasParts={hasParts} />;

  return (
    <>
      {hasParts ? (
        <VirtualList
          data={items}
          keyExtractor={item => item.key}
          getItemType={item => item.type}
          ListHeaderComponent={transferButtons}
          renderItem={({ item }) =>
            item.type === 'header' ? (
              <MaterialHeader item={item} format={format} />
            ) : (
              <PartRow
                part={item.part}
                problem={problems.get(item.part.id)}
                format={format}
                isFirst={item.isFirst}
                isLast={item.isLast}
              />
            )
          }
        />
      ) : (
        <EmptyState
          illustration="ruler-square"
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
  transferButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingTop: 8 },
  centred: { justifyContent: 'center', paddingTop: 0 },
});
