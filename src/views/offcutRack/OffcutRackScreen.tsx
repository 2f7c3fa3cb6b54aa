import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectMaterials } from '../../store/materials/materialsSlice';
import { selectRackOffcuts } from '../../store/offcuts/offcutsSlice';
import { selectDisplayFormat } from '../../store/projects/projectSelectors';
import { formatMaterialName } from '../../utils/length';
import { formatMaterialAmount } from '../../utils/report';
import { formatCount } from '../../utils/text';
import {
  BottomBar,
  Button,
  CardSegment,
  EmptyState,
  Screen,
  ScreenHeader,
  SectionHeader,
  VirtualList,
} from '../components';
import { OffcutRow } from './OffcutRow';
import { RackIllustration } from './RackIllustration';
import { buildRackItems, type RackItem } from './rackItems';
import { useDeleteOffcut } from './useDeleteOffcut';

export function OffcutRackScreen() {
  const navigation = useNavigation();
  const format = useAppSelector(state => selectDisplayFormat(state, null));
  const materials = useAppSelector(selectMaterials);
  const offcuts = useAppSelector(selectRackOffcuts);
  const items = useMemo(() => buildRackItems(materials, offcuts), [materials, offcuts]);
  const requestDeletion = useDeleteOffcut(format);

  function renderItem({ item }: { item: RackItem }) {
    if (item.type === 'header') {
      const amount = formatMaterialAmount(item.area, item.material.kind, format);
      return (
        <SectionHeader
          title={formatMaterialName(item.material, format)}
          detail={`${formatCount(item.offcutCount, 'offcut')} · ${amount}`}
        />
      );
    }
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <OffcutRow offcut={item.offcut} format={format} onDelete={requestDeletion} />
      </CardSegment>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Offcut rack" />
      {items.length > 0 ? (
        <VirtualList
          data={items}
          keyExtractor={item => `${item.type} ${item.id}`}
          getItemType={item => item.type}
          renderItem={renderItem}
        />
      ) : (
        <EmptyState
          illustration={<RackIllustration />}
          title="No offcuts yet"
          message="Save the leftovers from a plan’s Results, or add the pieces you already have. Any project can use them before new stock."
        />
      )}
      <BottomBar>
        <Button
          label="Add offcut"
          icon="plus"
          isStretched
          onPress={() => navigation.navigate('OffcutForm')}
        />
      </BottomBar>
    </Screen>
  );
}
