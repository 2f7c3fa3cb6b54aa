import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef } from 'react';
import { getStockNoun } from '../../utils/jobs';
import { formatCount, formatInteger, preventLineBreaks } from '../../utils/text';
import { BottomBar, Button, IconButton, Screen, ScreenHeader } from '../components';
import { LayoutGate, type OpenLayout } from '../layout/LayoutGate';
import { OutOfDateBanner } from '../layout/OutOfDateBanner';
import { SheetViewBody } from './SheetViewBody';
import type { ZoomableDrawingHandle } from './ZoomableDrawing';

export function SheetViewScreen({
  route,
}: StaticScreenProps<{ projectId: string; layoutId: string }>) {
  return <LayoutGate {...route.params}>{openLayout => <SheetView {...openLayout} />}</LayoutGate>;
}

function SheetView(openLayout: OpenLayout) {
  const { report, reportLayout } = openLayout;
  const { id: layoutId, layoutNumber, layout, stock, recut } = reportLayout;
  const projectId = report.project.id;
  const navigation = useNavigation();
  const drawingRef = useRef<ZoomableDrawingHandle>(null);
  const layoutIndex = report.layouts.indexOf(reportLayout);
  const task = recut ? 'recut' : `cut ${formatCount(layout.repeatCount, getStockNoun(stock))}`;

  function showLayout(id: string) {
    navigation.navigate('SheetView', { projectId, layoutId: id });
  }

  return (
    <Screen>
      <ScreenHeader
        title={`Layout ${layoutNumber}`}
        detail={`of ${formatInteger(report.layouts.length)} · ${preventLineBreaks(task)}`}
      >
        <IconButton
          icon="fit-to-screen-outline"
          label="Fit to screen"
          onPress={() => drawingRef.current?.fitToFrame()}
        />
      </ScreenHeader>
      <OutOfDateBanner report={report} />
      <SheetViewBody
        key={layoutId}
        {...openLayout}
        drawingRef={drawingRef}
        onShowLayout={showLayout}
      />
      <BottomBar>
        <IconButton
          icon="chevron-left"
          label="Previous layout"
          isFilled
          isDisabled={layoutIndex === 0}
          onPress={() => showLayout(report.layouts[layoutIndex - 1].id)}
        />
        <Button
          label="Cuts"
          icon="format-list-numbered"
          isStretched
          onPress={() => navigation.navigate('CutSteps', { projectId, layoutId })}
        />
        <IconButton
          icon="chevron-right"
          label="Next layout"
          isFilled
          isDisabled={layoutIndex === report.layouts.length - 1}
          onPress={() => showLayout(report.layouts[layoutIndex + 1].id)}
        />
      </BottomBar>
    </Screen>
  );
}
