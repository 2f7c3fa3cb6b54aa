import { useMemo, useState, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import type { PieceReference } from '../../utils/diagram';
import { PinnedContent, useIsShortWindow } from '../components';
import { useMeasuredSize } from '../drawing/useMeasuredSize';
import type { OpenLayout } from '../layout/LayoutGate';
import { COLUMN_STYLE, createThemedStyles, RADII, SCREEN_MARGIN } from '../theme';
import { PartKey } from './PartKey';
import { SelectionDetails } from './SelectionDetails';
import { ZoomableDrawing, type ZoomableDrawingHandle } from './ZoomableDrawing';

/** A title and two lines at the default text size. */
const DETAILS_HEIGHT = 74;
const BAR_FRAME_HEIGHT = 120;

interface SheetViewBodyProps extends OpenLayout {
  drawingRef: Ref<ZoomableDrawingHandle>;
  onShowLayout: (layoutId: string) => void;
}

export function SheetViewBody({ drawingRef, onShowLayout, ...openLayout }: SheetViewBodyProps) {
  const { report, reportLayout, format } = openLayout;
  const styles = useStyles();
  const isStacked = !useIsShortWindow();
  const [stockDetails, measureStockDetails] = useMeasuredSize();
  const [frame, measureFrame] = useMeasuredSize();
  const [selectedPiece, setSelectedPiece] = useState<PieceReference | null>(null);
  const spoiledPlacementIndexes = useMemo(
    () =>
      report.recuts
        .filter(({ spoiledPiece }) => spoiledPiece.layoutId === reportLayout.id)
        .map(({ spoiledPiece }) => spoiledPiece.placementIndex),
    [report.recuts, reportLayout.id],
  );
  const isLinear = reportLayout.job.kind === 'linear';
  const detailsHeight = stockDetails?.height ?? DETAILS_HEIGHT;

  // Longer details than the stock's grow over the drawing, as resizing it would reset the zoom.
  return (
    <View
      style={[
        styles.fill,
        isStacked ? [styles.stack, { paddingBottom: detailsHeight }] : styles.row,
      ]}
    >
      <View style={styles.fill}>
        <View onLayout={measureFrame} style={isLinear ? styles.barFrame : styles.fill}>
          {frame && (
            <ZoomableDrawing
              key={`${frame.width} ${frame.height}`}
              ref={drawingRef}
              source={reportLayout}
              partsById={report.partsById}
              format={format}
              frame={frame}
              spoiledPlacementIndexes={spoiledPlacementIndexes}
              selectedPiece={selectedPiece}
              onSelectPiece={setSelectedPiece}
            />
          )}
        </View>
        {isLinear && (
          <PartKey
            {...openLayout}
            onSelectPlacement={index => setSelectedPiece({ kind: 'part', index })}
          />
        )}
      </View>
      <View
        onLayout={event => selectedPiece === null && measureStockDetails(event)}
        style={
          isStacked
            ? [styles.bottomPanel, selectedPiece && { minHeight: detailsHeight }]
            : styles.sidePanel
        }
      >
        <ScrollView
          alwaysBounceVertical={false}
          style={[styles.scroll, !isStacked && styles.sideCard]}
          contentContainerStyle={isStacked ? styles.details : styles.sideDetails}
        >
          <PinnedContent>
            <SelectionDetails
              {...openLayout}
              piece={selectedPiece}
              spoiledPlacementIndexes={spoiledPlacementIndexes}
              onShowLayout={onShowLayout}
            />
          </PinnedContent>
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  fill: { flex: 1 },
  // The details cover the bottom bar's border, so that the two form one panel.
  stack: { marginBottom: -1, zIndex: 1 },
  row: { flexDirection: 'row' },
  barFrame: { height: BAR_FRAME_HEIGHT },
  bottomPanel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '60%',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  scroll: { flexGrow: 0 },
  details: { ...COLUMN_STYLE, paddingTop: 11 },
  sidePanel: {
    width: '43%',
    justifyContent: 'center',
    paddingLeft: 8,
    paddingRight: SCREEN_MARGIN,
    paddingBottom: 8,
  },
  sideCard: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  sideDetails: { paddingVertical: 14 },
}));
