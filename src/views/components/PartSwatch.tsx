import { StyleSheet, View } from 'react-native';
import type { BandEdge, Part } from '../../types';
import { getPartFill } from '../../utils/diagram/partFills';
import { useTheme } from '../theme';
import { Text } from './Text';

const SWATCH_WIDTH = 42;
const MIN_HEIGHT = 20;
const MAX_HEIGHT = 34;

interface PartSwatchProps {
  part: Pick<Part, 'partNumber' | 'lengthMm' | 'widthMm' | 'bands'>;
}

/** A part in miniature, with its number, colour, rough proportions and banded edges. */
export function PartSwatch({ part }: PartSwatchProps) {
  const proportionalHeight = (SWATCH_WIDTH * (part.widthMm ?? 0)) / part.lengthMm;
  const height = Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, Math.round(proportionalHeight)));
  return (
    <View
      aria-hidden
      style={[styles.swatch, { height, backgroundColor: getPartFill(part.partNumber) }]}
    >
      <BandStripes edges={part.bands.map(band => band.edge)} thickness={3} />
      <Text variant="caption" weight="semiBold" color="onPart" allowFontScaling={false}>
        {part.partNumber}
      </Text>
    </View>
  );
}

/** Overlays its parent with a stripe on each of `edges`, for a part whose length runs along x. */
export function BandStripes({ edges, thickness }: { edges: BandEdge[]; thickness: number }) {
  const { colors } = useTheme();
  if (edges.length === 0) return null;
  const getWidth = (edge: BandEdge) => (edges.includes(edge) ? thickness : 0);
  const borders = {
    borderColor: colors.band,
    borderTopWidth: getWidth('L1'),
    borderBottomWidth: getWidth('L2'),
    borderLeftWidth: getWidth('W1'),
    borderRightWidth: getWidth('W2'),
  };
  return <View style={[StyleSheet.absoluteFill, borders]} />;
}

const styles = StyleSheet.create({
  swatch: {
    width: SWATCH_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 3,
    overflow: 'hidden',
  },
});
