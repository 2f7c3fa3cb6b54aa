import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectMaterialsById } from '../../store/materials/materialsSlice';
import { selectFreeOffcuts } from '../../store/offcuts/offcutsSlice';
import { selectParts } from '../../store/parts/partsSlice';
import { selectAvailableStock, selectDisplayFormat } from '../../store/projects/projectSelectors';
import { formatMaterialName } from '../../utils/length';
import { formatCount } from '../../utils/text';
import {
  BottomBar,
  Button,
  EmptyState,
  Notice,
  RowCard,
  SectionHeader,
  useIsLargeText,
  VirtualList,
} from '../components';
import { OptimizeButton } from '../project/OptimizeButton';
import type { ProjectTabProps } from '../project/projectTab';
import { CommonSizeButtons } from './CommonSizeButtons';
import { RackOffer } from './RackOffer';
import { buildStockGroups, type StockGroup } from './stockGroups';
import { StockIllustration } from './StockIllustration';
import { StockRow } from './StockRow';
import { useStockActions } from './useStockActions';

function StockSection({ projectId, group }: { projectId: string; group: StockGroup }) {
  const { material, items, partCount } = group;
  const navigation = useNavigation();
  const { addCommonSize } = useStockActions(projectId);
  const format = useAppSelector(state => selectDisplayFormat(state, projectId));
  const freeOffcuts = useAppSelector(selectFreeOffcuts);
  const matchingOffcuts = freeOffcuts.filter(offcut => offcut.materialId === material.id);
  const sizeButtonStyle = useIsLargeText() ? styles.fullWidthButton : styles.halfWidthButton;

  return (
    <>
      <SectionHeader title={formatMaterialName(material, format)} />
      <RowCard>
        {items.length === 0 && (
          <Notice
            isPlain
            tone="warning"
            icon="alert-outline"
            title={`No stock for ${formatCount(partCount, 'part')}`}
            message="Pick a common size, or add your own."
          >
            <CommonSizeButtons
              kind={material.kind}
              format={format}
              maxCount={3}
              icon="plus"
              buttonStyle={sizeButtonStyle}
              onSelect={size => addCommonSize(material, size)}
            />
            <Button
              label="Another size"
              variant="outlined"
              size="small"
              style={sizeButtonStyle}
              onPress={() =>
                navigation.navigate('StockForm', { projectId, materialId: material.id })
              }
            />
          </Notice>
        )}
        {items.map(item => (
          <StockRow key={item.id} item={item} format={format} />
        ))}
        {matchingOffcuts.length > 0 && (
          <RackOffer
            projectId={projectId}
            offcuts={matchingOffcuts}
            hasOffcutsInStock={items.some(item => item.offcutId !== null)}
            format={format}
          />
        )}
      </RowCard>
    </>
  );
}

export function StockTab({ projectId, onShowTab }: ProjectTabProps) {
  const navigation = useNavigation();
  const parts = useAppSelector(state => selectParts(state, projectId));
  const stock = useAppSelector(state => selectAvailableStock(state, projectId));
  const materialsById = useAppSelector(selectMaterialsById);
  const groups = useMemo(
    () => buildStockGroups(parts, stock, materialsById),
    [parts, stock, materialsById],
  );

  return (
    <>
      {groups.length > 0 ? (
        <VirtualList
          data={groups}
          keyExtractor={group => group.material.id}
          renderItem={({ item }) => <StockSection projectId={projectId} group={item} />}
        />
      ) : (
        <EmptyState
          illustration={<StockIllustration />}
          title="No stock yet"
          message="Add the sheets and lengths you can buy or already have. Or enter your parts first, and pick from common sizes."
        />
      )}
      <BottomBar>
        <Button
          label="Add stock"
          icon="plus"
          variant={parts.length > 0 ? 'secondary' : 'primary'}
          isStretched
          onPress={() => navigation.navigate('StockForm', { projectId })}
        />
        {parts.length > 0 && <OptimizeButton projectId={projectId} onShowTab={onShowTab} />}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  halfWidthButton: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: 8 },
  fullWidthButton: { flexBasis: '100%' },
});
