import { useMemo } from 'react';
import { groupPlacementIndexes } from '../../utils/diagram';
import { formatInteger } from '../../utils/text';
import { CardSegment, ListRow, PartSwatch, Text, VirtualList } from '../components';
import type { OpenLayout } from '../layout/LayoutGate';
import { formatPartSizes } from '../layout/wording';

interface PartKeyProps extends OpenLayout {
  onSelectPlacement: (placementIndex: number) => void;
}

/** Lists the parts of a bar in the space that its drawing leaves. */
export function PartKey({ report, reportLayout, format, onSelectPlacement }: PartKeyProps) {
  const rows = useMemo(() => [...groupPlacementIndexes(reportLayout)], [reportLayout]);
  return (
    <VirtualList
      data={rows}
      keyExtractor={([partId]) => partId}
      renderItem={({ item: [partId, placementIndexes], index }) => {
        const part = report.partsById[partId];
        return (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <ListRow
              leading={<PartSwatch part={part} />}
              title={part.name || `Part ${part.partNumber}`}
              subtitle={formatPartSizes(part, format)}
              trailing={<Text variant="header">×{formatInteger(placementIndexes.length)}</Text>}
              onPress={() => onSelectPlacement(placementIndexes[0])}
            />
          </CardSegment>
        );
      }}
    />
  );
}
