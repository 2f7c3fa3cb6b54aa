import { useWindowDimensions, View } from 'react-native';
import { describeSuggestion, type Suggestion } from '../../../services/suggestions';
import { useAppStore } from '../../../store/hooks';
import { selectResult } from '../../../store/results/resultsSlice';
import { applySuggestion, undoSuggestion } from '../../../store/suggestions/suggestionsThunks';
import type { LengthFormat } from '../../../types';
import { STOCK_NOUNS } from '../../../utils/jobs';
import { formatStockCount, type Report } from '../../../utils/report';
import { Button, Icon, showProblem, showToast, Text } from '../../components';
import { createThemedStyles, RADII } from '../../theme';

/** At the default text size. With less room, the button moves below its description. */
const MIN_DESCRIPTION_WIDTH = 125;

interface SuggestionsCardProps {
  report: Report;
  /** At least one, all for the same material. */
  suggestions: Suggestion[];
  format: LengthFormat;
}

export function SuggestionsCard({ report, suggestions, format }: SuggestionsCardProps) {
  const styles = useStyles();
  const minWidth = MIN_DESCRIPTION_WIDTH * useWindowDimensions().fontScale;
  const { dispatch, getState } = useAppStore();
  const { job } = report.materials.find(
    ({ material }) => material.id === suggestions[0].materialId,
  )!;
  const savedCounts = suggestions.map(suggestion => suggestion.savedStockCount);
  const mostSaved = Math.max(...savedCounts);
  const qualifier = savedCounts.some(count => count < mostSaved) ? 'up to ' : '';
  const saving =
    mostSaved === 1 ? `a ${STOCK_NOUNS[job.kind]}` : formatStockCount(mostSaved, job.kind);

  function applyAndAnnounce(suggestion: Suggestion): void {
    const previousResult = selectResult(getState(), report.project.id);
    if (previousResult && dispatch(applySuggestion(report.project.id, suggestion))) {
      const onPress = () => showProblem(dispatch(undoSuggestion(previousResult, suggestion)));
      showToast(`Applied. That saves ${formatStockCount(suggestion.savedStockCount, job.kind)}`, {
        action: { label: 'Undo', onPress },
      });
    }
  }

  return (
    <View aria-live="polite" style={styles.card}>
      <View style={styles.row}>
        <Icon name="lightbulb-on-outline" color="success" />
        <Text role="heading" weight="semiBold" color="success" style={styles.text}>
          {`Save ${qualifier}${saving}`}
        </Text>
      </View>
      {suggestions.map(suggestion => {
        const description = describeSuggestion(suggestion, report, format);
        return (
          <View key={suggestion.inputHash} style={[styles.row, styles.wrapping]}>
            <Text variant="secondary" style={[styles.text, { minWidth }]}>
              {description}
            </Text>
            <Button
              label="Apply"
              accessibilityLabel={`Apply: ${description}`}
              variant="outlined"
              size="small"
              onPress={() => applyAndAnnounce(suggestion)}
            />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: 8, padding: 14, borderRadius: RADII.card, backgroundColor: colors.successContainer },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrapping: { flexWrap: 'wrap' },
  text: { flex: 1 },
}));
