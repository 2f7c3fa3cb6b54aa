import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCompactWindow, useIsLargeText } from './windowSize';

export interface Segment<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` when the segments switch the screen's content, `radio` when they set a value. */
  segmentRole?: 'tab' | 'radio';
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
  segmentRole = 'radio',
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isTabList = segmentRole === 'tab';
  const hasEqualWidths = !useIsCompactWindow() && !isTabList;
  // Three choices would otherwise wrap as two and one.
  const isStacked = useIsLargeText() && !isTabList && segments.length > 2;
  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            role={segmentRole}
            aria-label={segment.label}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              hasEqualWidths && styles.equalSegment,
              isStacked && styles.stackedSegment,
            ]}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <Text
                variant="secondary"
                weight="semiBold"
                color={isSelected ? 'text' : 'textSecondary'}
                style={styles.label}
              >
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // In a compact window, segments keep their text's width and wrap to further rows.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  segment: { flexGrow: 1, maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, padding: 3 },
  equalSegment: { flexBasis: 0 },
  stackedSegment: { flexBasis: '100%' },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.field - 3,
  },
  selectedFace: {
    backgroundColor: colors.selectedSegment,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.15)',
  },
  label: { textAlign: 'center' },
}));
