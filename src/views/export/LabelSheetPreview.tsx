import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import {
  countLabelsPerPage,
  getLabelBounds,
  type LabelSheet,
} from '../../services/export/labels/labelSheets';
import { PAPER_SIZES } from '../../services/export/paperSizes';
import { toRectanglesPath } from '../../utils/diagram';
import { insetRectangle } from '../../utils/diagram/geometry';
import { useTheme } from '../theme';

const WIDTH = 46;
/** In points of the page. It keeps neighbouring labels apart at this size. */
const LABEL_INSET = 8;

/** A page of `sheet` in miniature. */
export function LabelSheetPreview({ sheet }: { sheet: LabelSheet }) {
  const { colors } = useTheme();
  const page = PAPER_SIZES[sheet.paperName];
  const labels = Array.from({ length: countLabelsPerPage(sheet) }, (_, index) =>
    insetRectangle(getLabelBounds(sheet, index), LABEL_INSET),
  );
  return (
    <View aria-hidden>
      <Svg
        width={WIDTH}
        height={(WIDTH * page.height) / page.width}
        viewBox={`0 0 ${page.width} ${page.height}`}
      >
        <Rect {...page} rx={36} fill={colors.surfaceVariant} />
        <Path d={toRectanglesPath(labels)} fill={colors.hatch} />
      </Svg>
    </View>
  );
}
