import { View } from 'react-native';
import { OUT_OF_DATE_TEXT, type Report } from '../../utils/report';
import { Icon, PinnedContent, Text, Touchable } from '../components';
import { COLUMN_STYLE, createThemedStyles, MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../theme';
import { useShowResults } from './useShowResults';

/** One line high, so that the drawing keeps its height. It opens Results, which has Optimize. */
export function OutOfDateBanner({ report }: { report: Report }) {
  const styles = useStyles();
  const showResults = useShowResults(report.project.id);
  if (report.isCurrent) return null;
  return (
    <View style={styles.column}>
      <Touchable onPress={showResults} style={styles.banner}>
        <Icon name="refresh" color="warning" size={20} />
        <PinnedContent>
          <Text variant="secondary" weight="semiBold" color="warning" style={styles.text}>
            {OUT_OF_DATE_TEXT}
          </Text>
        </PinnedContent>
        <Icon name="chevron-right" color="warning" size={20} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: { ...COLUMN_STYLE, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    borderRadius: RADII.field,
    backgroundColor: colors.warningContainer,
  },
  text: { flex: 1 },
}));
