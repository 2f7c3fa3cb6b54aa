import { View } from 'react-native';
import type { SheetEdge } from '../../types';
import { Icon, Text, Touchable } from '../components';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from '../theme';

const EDGE_LABELS: [SheetEdge, string][] = [
  ['top', 'Top'],
  ['bottom', 'Bottom'],
  ['left', 'Left'],
  ['right', 'Right'],
];

interface TrimmedEdgeTogglesProps {
  edges: SheetEdge[];
  onChange: (edges: SheetEdge[]) => void;
}

export function TrimmedEdgeToggles({ edges, onChange }: TrimmedEdgeTogglesProps) {
  const styles = useStyles();

  function toggleEdge(toggledEdge: SheetEdge) {
    const allEdges = EDGE_LABELS.map(([edge]) => edge);
    onChange(allEdges.filter(edge => edges.includes(edge) !== (edge === toggledEdge)));
  }

  return (
    <View style={styles.row}>
      {EDGE_LABELS.map(([edge, label]) => {
        const isTrimmed = edges.includes(edge);
        return (
          <Touchable
            key={edge}
            role="checkbox"
            aria-label={`Trim the ${edge} edge`}
            aria-checked={isTrimmed}
            onPress={() => toggleEdge(edge)}
            style={[styles.toggle, isTrimmed && styles.trimmedToggle]}
          >
            {isTrimmed && <Icon name="check" size={15} color="primary" />}
            <Text variant="secondary" weight="medium" color={isTrimmed ? 'text' : 'textSecondary'}>
              {label}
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
  trimmedToggle: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
