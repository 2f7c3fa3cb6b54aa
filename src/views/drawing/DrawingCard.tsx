import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, PinnedContent } from '../components';

interface DrawingCardProps {
  drawing: ReactNode;
  isTextBesideDrawing: boolean;
  children: ReactNode;
}

export function DrawingCard({ drawing, isTextBesideDrawing, children }: DrawingCardProps) {
  return (
    <Card isPadded style={isTextBesideDrawing ? styles.row : styles.column}>
      <View style={isTextBesideDrawing && styles.drawingPane}>{drawing}</View>
      <View style={isTextBesideDrawing && styles.textPane}>
        <PinnedContent>{children}</PinnedContent>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { gap: 12 },
  row: { flexDirection: 'row', gap: 16 },
  drawingPane: { flex: 3 },
  textPane: { flex: 2 },
});
