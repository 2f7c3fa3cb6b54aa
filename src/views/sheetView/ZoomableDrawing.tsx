import { useImperativeHandle, useMemo, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { LengthFormat } from '../../types';
import type { LayoutSource } from '../../utils/cutSteps';
import {
  buildDiagram,
  createProjection,
  describeLayout,
  findPieceAt,
  FITTED_CAMERA,
  getPieceRectangle,
  projectRectangle,
  type DiagramPartsById,
  type PieceReference,
  type Size,
} from '../../utils/diagram';
import { DiagramSvg } from '../drawing/DiagramSvg';
import { createThemedStyles } from '../theme';
import { getCameraTransform, invertCamera } from './camera';
import { getCameraLimits } from './getCameraLimits';
import { SelectionOutline } from './SelectionOutline';
import { useCameraGestures } from './useCameraGestures';

const PHONE_FONT_SIZES = [14, 12, 11, 10, 9, 8];
const TABLET_FONT_SIZES = [18, 16, ...PHONE_FONT_SIZES];
const MIN_TABLET_FRAME_SIDE = 500;

export interface ZoomableDrawingHandle {
  fitToFrame(): void;
}

interface ZoomableDrawingProps {
  ref: Ref<ZoomableDrawingHandle>;
  source: LayoutSource;
  partsById: DiagramPartsById;
  format: LengthFormat;
  /** The camera is not adjusted when this changes. Remount the drawing instead. */
  frame: Size;
  spoiledPlacementIndexes: number[];
  selectedPiece: PieceReference | null;
  onSelectPiece: (piece: PieceReference | null) => void;
}

/**
 * Gestures only transform the fitted drawing. Android rasterizes an `Svg` at its layout size, so
 * that blurs. When the camera settles, the visible area is therefore drawn again at full size, in
 * a layer whose own transform cancels the camera's. The layer and its transform change in one
 * React commit, so the drawing never jumps.
 */
export function ZoomableDrawing({
  ref,
  source,
  partsById,
  format,
  frame,
  spoiledPlacementIndexes,
  selectedPiece,
  onSelectPiece,
}: ZoomableDrawingProps) {
  const styles = useStyles();
  const isTablet = Math.min(frame.width, frame.height) >= MIN_TABLET_FRAME_SIDE;
  const fontSizes = isTablet ? TABLET_FONT_SIZES : PHONE_FONT_SIZES;
  const options = useMemo(
    () => ({ frame, canTurn: true, hasCaptions: true, partsById, format, fontSizes }),
    [frame, partsById, format, fontSizes],
  );
  const limits = useMemo(
    () => getCameraLimits(source, createProjection(source, options), options.frame),
    [source, options],
  );
  const { gesture, cameraStyle, settledCamera, animateCamera } = useCameraGestures(
    limits,
    (point, camera) =>
      onSelectPiece(findPieceAt(source, createProjection(source, { ...options, camera }), point)),
  );
  useImperativeHandle(ref, () => ({ fitToFrame: () => animateCamera(FITTED_CAMERA) }));

  const description = useMemo(
    () => describeLayout(source, partsById, format),
    [source, partsById, format],
  );
  const fittedDiagram = useMemo(() => buildDiagram(source, options), [source, options]);
  const zoomedDiagram = useMemo(
    () =>
      settledCamera.zoom > 1 ? buildDiagram(source, { ...options, camera: settledCamera }) : null,
    [source, options, settledCamera],
  );
  const selection =
    selectedPiece &&
    projectRectangle(
      createProjection(source, { ...options, camera: settledCamera }),
      getPieceRectangle(source, selectedPiece),
    );
  const inverseTransform = getCameraTransform(invertCamera(settledCamera), limits);
  const svgProps = { frame, spoiledPlacementIndexes };

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={description} style={[styles.viewport, frame]}>
        <Animated.View style={[styles.layer, cameraStyle]}>
          <DiagramSvg diagram={fittedDiagram} {...svgProps} />
          <View style={[styles.layer, { transform: inverseTransform }]}>
            {zoomedDiagram && (
              <View testID="zoomed-drawing" style={[styles.layer, styles.opaque]}>
                <DiagramSvg diagram={zoomedDiagram} {...svgProps} />
              </View>
            )}
            {selection && <SelectionOutline rectangle={selection} frame={frame} />}
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  viewport: { overflow: 'hidden' },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  opaque: { backgroundColor: colors.background },
}));
