import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { Rectangle } from '../../types';
import { describeCutStep, type CutStep } from '../../utils/cutSteps';
import {
  buildDiagram,
  createProjection,
  ensureMinimumSize,
  getFocusCamera,
  insetRectangle,
  intersectRectangles,
  measureDistance,
  projectRectangle,
  toRectanglesPath,
  type Diagram,
  type Size,
} from '../../utils/diagram';
import { DiagramShapes } from '../drawing/DiagramShapes';
import { DiagramTexts } from '../drawing/DiagramTexts';
import { DrawingFrame, getCardFontSizes } from '../drawing/DrawingFrame';
import { SpoiledMarks } from '../drawing/SpoiledMarks';
import type { OpenLayout } from '../layout/LayoutGate';
import { useTheme } from '../theme';

const CUT_LINE_WIDTH = 4;
/** How far the cut line runs past each end of the piece. */
const CUT_LINE_OVERSHOOT = 7;
const HALO_WIDTH = 1.5;
/** The highlight is larger than the frame, to show the cut line along an edge of the stock. */
const BLEED = CUT_LINE_OVERSHOOT + 2 * HALO_WIDTH;

interface CutDrawingProps extends OpenLayout {
  step: CutStep;
  maxHeight: number;
  spoiledPlacementIndexes: number[];
}

/** Shows the piece to pick up and the line to cut. It never turns, so "left edge" is on the left. */
export function CutDrawing(props: CutDrawingProps) {
  const { report, reportLayout, format, step, maxHeight } = props;
  const { instruction } = describeCutStep(step, report.partsById, format);
  return (
    <DrawingFrame
      source={reportLayout}
      maxHeight={maxHeight}
      description={`Drawing of step ${step.stepNumber}: ${instruction}`}
    >
      {frame => <FocusedDiagram {...props} frame={frame} />}
    </DrawingFrame>
  );
}

function FocusedDiagram({
  report: { partsById },
  reportLayout,
  format,
  step,
  frame,
  spoiledPlacementIndexes,
}: CutDrawingProps & { frame: Size }) {
  const { colors } = useTheme();
  const focus = step.gives.kind === 'waste' ? step.source : step.gives;
  const camera = useMemo(
    () => getFocusCamera(reportLayout, frame, focus.rectangle),
    [reportLayout, frame, focus],
  );
  const diagram = useMemo(
    () =>
      buildDiagram(reportLayout, {
        frame,
        camera,
        partsById,
        format,
        fontSizes: getCardFontSizes(frame),
      }),
    [reportLayout, frame, camera, partsById, format],
  );
  const projection = createProjection(reportLayout, { frame, camera });
  const frameArea = { x: 0, y: 0, ...frame };
  const workpiece = projectRectangle(projection, step.source.rectangle);
  const visibleWorkpiece = intersectRectangles(workpiece, frameArea) ?? frameArea;
  const kerf = ensureMinimumSize(projectRectangle(projection, step.kerf), CUT_LINE_WIDTH);
  const visibleKerf = intersectRectangles(kerf, insetRectangle(frameArea, -CUT_LINE_WIDTH));
  const bleedArea = insetRectangle(frameArea, -BLEED);
  return (
    <>
      <ShapesLayer diagram={diagram} frame={frame} />
      <View style={styles.highlight}>
        <Svg
          width={bleedArea.width}
          height={bleedArea.height}
          viewBox={`${bleedArea.x} ${bleedArea.y} ${bleedArea.width} ${bleedArea.height}`}
        >
          <SpoiledMarks diagram={diagram} placementIndexes={spoiledPlacementIndexes} />
          <Path
            d={toRectanglesPath([insetRectangle(diagram.stock, 0.75), visibleWorkpiece])}
            fill={colors.surface}
            fillOpacity={0.72}
            fillRule="evenodd"
          />
          <DiagramTexts
            texts={diagram.texts.filter(text => measureDistance(text, workpiece) === 0)}
          />
          {visibleKerf && (
            <Rect
              testID="cut-line"
              {...insetRectangle(extendCutLine(visibleKerf, step), -HALO_WIDTH / 2)}
              rx={CUT_LINE_WIDTH / 2 + HALO_WIDTH}
              fill={colors.primary}
              stroke={colors.surface}
              strokeWidth={HALO_WIDTH}
            />
          )}
        </Svg>
      </View>
    </>
  );
}

/** An `Svg` of its own, so that the next step does not rasterize every part again. */
const ShapesLayer = memo(function ShapesLayerContent(props: { diagram: Diagram; frame: Size }) {
  return (
    <Svg {...props.frame}>
      <DiagramShapes diagram={props.diagram} />
    </Svg>
  );
});

function extendCutLine(kerf: Rectangle, { edge }: CutStep): Rectangle {
  return edge === 'top' || edge === 'bottom'
    ? { ...kerf, x: kerf.x - CUT_LINE_OVERSHOOT, width: kerf.width + 2 * CUT_LINE_OVERSHOOT }
    : { ...kerf, y: kerf.y - CUT_LINE_OVERSHOOT, height: kerf.height + 2 * CUT_LINE_OVERSHOOT };
}

const styles = StyleSheet.create({
  highlight: { position: 'absolute', left: -BLEED, top: -BLEED },
});
