import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADII } from '../theme';

interface CardProps {
  children: ReactNode;
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isPadded = false, style }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]}>{children}</View>;
}

function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card with a divider between its children. */
export function RowCard({ children, style }: Omit<CardProps, 'isPadded'>) {
  return (
    <Card style={style}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface CardSegmentProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One row of a virtualized list. Consecutive segments look like one `RowCard`. */
export function CardSegment({ children, isFirst, isLast, style }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment, style]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => {
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    overflow: 'hidden',
  } as const;
  return {
    card: { ...surface, borderRadius: RADII.card },
    padded: { padding: 14 },
    divider: { height: 1, backgroundColor: colors.border },
    // The divider is a top border, because rounding lets a row overlap the previous one.
    segment: { ...surface, borderBottomWidth: 0 },
    firstSegment: {
      borderTopLeftRadius: RADII.card,
      borderTopRightRadius: RADII.card,
    },
    lastSegment: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADII.card,
      borderBottomRightRadius: RADII.card,
    },
  };
});
