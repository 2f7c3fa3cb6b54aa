import { useCallback, useMemo, type ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectParts } from '../../store/parts/partsSlice';
import { selectDisplayFormat } from '../../store/projects/projectSelectors';
import { VirtualList } from '../components';
import { MaterialHeader } from './MaterialHeader';
import { buildPartListItems, type PartListItem } from './partListItems';
import { PartRow } from './PartRow';

export function PartList({ projectId, header }: { projectId: string; header: ReactElement }) {
  const parts = useAppSelector(state => selectParts(state, projectId));
  const format = useAppSelector(state => selectDisplayFormat(state, projectId));
  const items = useMemo(() => buildPartListItems(parts), [parts]);
  const renderItem = useCallback(
    ({ item }: { item: PartListItem }) =>
      item.type === 'header' ? (
        <MaterialHeader item={item} format={format} />
      ) : (
        <PartRow part={item.part} format={format} isFirst={item.isFirst} isLast={item.isLast} />
      ),
    [format],
  );
  return (
    <VirtualList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      ListHeaderComponent={header}
      renderItem={renderItem}
    />
  );
}
