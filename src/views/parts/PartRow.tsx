import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectBandTypesById } from '../../store/materials/bandTypesSlice';
import { selectPartProblem } from '../../store/parts/partSelectors';
import { selectProject } from '../../store/projects/projectsSlice';
import type { LengthFormat, Part } from '../../types';
import { getSawSize, hasDistinctSawSize, hasSawSize, type PartProblem } from '../../utils/jobs';
import { formatSize } from '../../utils/length';
import { formatInteger, formatPartLabel, formatPartName } from '../../utils/text';
import {
  CardSegment,
  Icon,
  IconButton,
  PartSwatch,
  ROW_STYLE,
  Tag,
  Text,
  Touchable,
  useIsCompactWindow,
  useIsLargeText,
} from '../components';
import { usePartActions } from './usePartActions';
import { usePartMenu } from './usePartMenu';

/** A material without stock is reported once, on the Stock tab, and not on each row. */
const PROBLEM_LABELS: Record<PartProblem, string | null> = {
  'too-large': 'Doesn’t fit',
  grain: 'Doesn’t fit along the grain',
  'banding-too-thick': 'Banding too thick',
  'no-stock': null,
  'stock-ran-out': null,
};

/** Returns the formatted saw size, or null where it equals the finished size. */
function useSawSizeText(part: Part, format: LengthFormat): string | null {
  return useAppSelector(state => {
    const project = selectProject(state, part.projectId);
    if (!project || part.bands.length === 0) return null;
    const size = getSawSize(part, project, selectBandTypesById(state));
    if (!hasDistinctSawSize({ ...part, ...size }) || !hasSawSize(size)) return null;
    return `Saw ${formatSize(size.sawLengthMm, size.sawWidthMm, format)}`;
  });
}

interface PartRowProps {
  part: Part;
  format: LengthFormat;
  isFirst: boolean;
  isLast: boolean;
}

export const PartRow = memo(function PartRowContent({
  part,
  format,
  isFirst,
  isLast,
}: PartRowProps) {
  const { copyRow } = usePartActions();
  const { openForm, openMenu } = usePartMenu(part, isFirst, isLast);
  const problem = useAppSelector(state => selectPartProblem(state, part));
  const sawSizeText = useSawSizeText(part, format);
  // An inch size needs the row's whole width in a compact window, so the quantity joins the name.
  const isCompactWindow = useIsCompactWindow();
  const isLargeText = useIsLargeText();
  const quantity = <Text variant="header">×{formatInteger(part.quantity)}</Text>;
  const label = formatPartLabel(part);
  const sizeText = formatSize(part.lengthMm, part.widthMm, format);
  const isGrainFixed = part.widthMm !== null && part.grain === 'fixed';
  const problemLabel = problem && PROBLEM_LABELS[problem];
  const spokenLabel = [
    label,
    sizeText,
    sawSizeText,
    `quantity ${part.quantity}`,
    isGrainFixed && 'grain fixed',
    part.bands.length > 0 && `banded ${part.bands.map(band => band.edge).join(' ')}`,
    problemLabel,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={styles.row}>
      <Touchable
        aria-label={spokenLabel}
        onPress={openForm}
        onLongPress={openMenu}
        style={[styles.content, isCompactWindow && styles.compactContent]}
      >
        <PartSwatch part={part} />
        <View style={styles.texts}>
          <View style={styles.nameRow}>
            <Text weight="semiBold" style={isLargeText ? styles.largeName : styles.name}>
              {formatPartName(part)}
            </Text>
            {isCompactWindow && quantity}
          </View>
          <Text variant="secondary" color="textSecondary">
            {`${sizeText}\u00A0`}
            {isGrainFixed && <Icon name="lock-outline" size={14} color="textSecondary" />}
          </Text>
          {sawSizeText !== null && (
            <Text variant="caption" color="textSecondary">
              {sawSizeText}
            </Text>
          )}
          {problemLabel && <Tag label={problemLabel} tone="warning" icon="alert-outline" />}
        </View>
        {!isCompactWindow && quantity}
      </Touchable>
      <IconButton
        icon="content-copy"
        label={`Copy ${label}`}
        color="textSecondary"
        shouldIgnoreDoubleTap
        onPress={() => copyRow(part)}
      />
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  content: { ...ROW_STYLE, flex: 1, minHeight: 64, paddingRight: 6 },
  compactContent: { gap: 10, paddingLeft: 12, paddingRight: 0 },
  nameRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  name: { flex: 1 },
  // A large name that needs the whole width moves the quantity beneath it.
  largeName: { flexShrink: 1 },
  texts: { flex: 1, alignItems: 'flex-start' },
});
