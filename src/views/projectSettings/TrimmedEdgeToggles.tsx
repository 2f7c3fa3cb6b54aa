import { View } from 'react-native';
import type { SheetEdge } from '../../types';
import { SHEET_EDGES } from '../../utils/edges';
import { capitalize } from '../../utils/text';
import { Icon, Text, Touchable, useIsLargeText } from '../components';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from '../theme';

interface TrimmedEdgeTogglesProps {
  edges: SheetEdge[];
  onChange: (edges: SheetEdge[]) => void;
}

export function TrimmedEdgeToggles({ edges, onChange }: TrimmedEdgeTogglesProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  function toggleEdge(toggledEdge: SheetEdge) {
    const newEdges = edges.includes(toggledEdge)
      ? edges.filter(edge => edge !== toggledEdge)
      : [...edges, toggledEdge];
    onChange(SHEET_EDGES.filter(edge => newEdges.includes(edge)));
  }

  return (
    <View style={styles.row}>
      {SHEET_EDGES.map(edge => {
        const isTrimmed = edges.includes(edge);
        return (
          <Touchable
            key={edge}
            role="checkbox"
            aria-label={`Trim the ${edge} edge`}
            aria-checked={isTrimmed}
            onPress={() => toggleEdge(edge)}
            style={[
              styles.toggle,
              isLargeText && styles.halfWidthToggle,
              isTrimmed && styles.trimmedToggle,
            ]}
          >
            {isTrimmed && <Icon name="check" size={15} color="primary" />}
            <Text variant="secondary" weight="medium" color={isTrimmed ? 'text' : 'textSecondary'}>
              {capitalize(edge)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  toggle: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
  },
  halfWidthToggle: { flexBasis: '40%' },
  trimmedToggle: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
