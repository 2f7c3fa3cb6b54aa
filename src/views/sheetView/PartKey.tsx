import { useMemo } from 'react';
import { groupPlacementIndexes } from '../../utils/diagram';
import { getStockNoun } from '../../utils/jobs';
import { formatCount, formatInteger, formatPartName } from '../../utils/text';
import { CardSegment, ListRow, PartSwatch, SectionHeader, Text, VirtualList } from '../components';
import type { OpenLayout } from '../layout/LayoutGate';
import { formatPartSizes } from '../layout/wording';

interface PartKeyProps extends OpenLayout {
  onSelectPlacement: (placementIndex: number) => void;
}

/** Lists the parts of a bar in the space that its drawing leaves. */
export function PartKey({ report, reportLayout, format, onSelectPlacement }: PartKeyProps) {
  const { stock, layout } = reportLayout;
  const rows = useMemo(() => [...groupPlacementIndexes(reportLayout)], [reportLayout]);
  return (
    <VirtualList
      data={rows}
      ListHeaderComponent={
        <SectionHeader
          title={`On this ${getStockNoun(stock)}`}
          detail={formatCount(layout.placements.length, 'part')}
        />
      }
      keyExtractor={([partId]) => partId}
      renderItem={({ item: [partId, placementIndexes], index }) => {
        const part = report.partsById[partId];
        return (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <ListRow
              leading={<PartSwatch part={part} />}
              title={formatPartName(part)}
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
