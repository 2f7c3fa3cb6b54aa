import { View } from 'react-native';
import type { BandEdge } from '../../types';
import { getPartFill } from '../../utils/diagram/partFills';
import { BandStripes, Icon, Text, Touchable } from '../components';
import { createThemedStyles, MAX_PINNED_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '../theme';

interface EdgeSelectorProps {
  partNumber: number;
  bandedEdges: BandEdge[];
  isGrainFixed: boolean;
  onToggle: (edge: BandEdge) => void;
}

/** A sketch of the part, with a toggle beside each edge. */
export function EdgeSelector({
  partNumber,
  bandedEdges,
  isGrainFixed,
  onToggle,
}: EdgeSelectorProps) {
  const styles = useStyles();

  function renderToggle(edge: BandEdge) {
    const isBanded = bandedEdges.includes(edge);
    return (
      <Touchable
        role="checkbox"
        aria-label={`Band ${edge}`}
        aria-checked={isBanded}
        accessibilityHint={edge.startsWith('L') ? 'An edge along the length' : 'An end'}
        onPress={() => onToggle(edge)}
        style={styles.target}
      >
        <View style={[styles.toggle, isBanded && styles.bandedToggle]}>
          {isBanded && <Icon name="check" size={14} color="onBand" />}
          <Text
            variant="caption"
            weight="semiBold"
            color={isBanded ? 'onBand' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          >
            {edge}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.selector}>
      {renderToggle('L1')}
      <View style={styles.middleRow}>
        {renderToggle('W1')}
        <View aria-hidden style={[styles.part, { backgroundColor: getPartFill(partNumber) }]}>
          <BandStripes edges={bandedEdges} thickness={4} />
          <Icon name="arrow-left-right" size={16} color="onPart" />
          <Text variant="caption" color="onPart" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {isGrainFixed ? 'Grain' : 'Length'}
          </Text>
        </View>
        {renderToggle('W2')}
      </View>
      {renderToggle('L2')}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  selector: { alignItems: 'center', paddingVertical: 2 },
  middleRow: { flexDirection: 'row', alignItems: 'center' },
  part: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    width: 148,
    height: 60,
    borderRadius: 3,
    overflow: 'hidden',
  },
  target: { width: 64, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 48,
    height: 32,
    paddingHorizontal: 6,
    borderRadius: RADII.tag,
    backgroundColor: colors.surfaceVariant,
  },
  bandedToggle: { backgroundColor: colors.band },
}));
