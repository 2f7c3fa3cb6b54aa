import { View } from 'react-native';
import { applyFractionKey, FRACTION_KEYS, type FractionKey } from '../../../utils/length';
import { createThemedStyles, MAX_PINNED_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useIsShortWindow } from '../windowSize';

/** The numeric keyboard has no letters, so the last key of each row types a unit. */
const UNIT_KEYS = ['mm', 'in'] as const;

type UnitKey = (typeof UNIT_KEYS)[number];
type Key = FractionKey | UnitKey;

const KEY_ROWS: Key[][] = [
  [...FRACTION_KEYS.slice(0, 5), 'mm'],
  [...FRACTION_KEYS.slice(5), 'in'],
];

const SPOKEN_LABELS: Record<Key, string> = {
  '⅛': 'One eighth',
  '¼': 'One quarter',
  '⅜': 'Three eighths',
  '½': 'One half',
  '⅝': 'Five eighths',
  '¾': 'Three quarters',
  '⅞': 'Seven eighths',
  '/16': 'Sixteenths',
  '/32': 'Thirty-seconds',
  '−': 'Fraction separator',
  mm: 'In millimetres',
  in: 'In inches',
};

function isUnitKey(key: Key): key is UnitKey {
  return key === 'mm' || key === 'in';
}

/** A longer label is set smaller, so that it fits a key on the narrowest phone. */
function getKeyVariant(key: Key) {
  if (isUnitKey(key)) return 'secondary';
  return key.length > 1 ? 'body' : 'header';
}

function applyKey(text: string, key: Key): string {
  if (!isUnitKey(key)) return applyFractionKey(text, key);
  const amount = text.replace(/\s*[a-z"]*\s*$/i, '');
  return amount === '' ? text : `${amount} ${key}`;
}

interface FractionKeysProps {
  onEditText: (transformText: (text: string) => string) => void;
}

export function FractionKeys({ onEditText }: FractionKeysProps) {
  const styles = useStyles();
  const rows = useIsShortWindow() ? [[...FRACTION_KEYS, ...UNIT_KEYS]] : KEY_ROWS;
  return (
    <View style={styles.keys}>
      {rows.map(keys => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(key => (
            <Touchable
              key={key}
              aria-label={SPOKEN_LABELS[key]}
              onPress={() => onEditText(text => applyKey(text, key))}
              style={styles.target}
            >
              <View style={[styles.key, isUnitKey(key) && styles.unitKey]}>
                <Text
                  variant={getKeyVariant(key)}
                  weight="medium"
                  maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
                >
                  {key}
                </Text>
              </View>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  keys: { marginTop: 6, marginHorizontal: -3 },
  row: { flexDirection: 'row' },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE + 4, padding: 3 },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  unitKey: { backgroundColor: 'transparent', borderWidth: 1, borderColor: colors.border },
}));
