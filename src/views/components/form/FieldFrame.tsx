import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, type ColorName, type Colors } from '../../theme';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

interface FieldFrameProps {
  /** Null where a row's title names the field. */
  label: string | null;
  labelColor?: ColorName;
  hint?: string;
  /** Shown instead of `hint`. */
  problem?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above a control, and its hint or problem below. */
export function FieldFrame({
  label,
  labelColor = 'textSecondary',
  hint,
  problem,
  children,
  style,
}: FieldFrameProps) {
  return (
    <View style={[styles.frame, style]}>
      {label !== null && (
        <Text aria-hidden variant="secondary" weight="medium" color={labelColor}>
          {label}
        </Text>
      )}
      {children}
      {problem !== undefined && <FieldProblem problem={problem} />}
      {problem === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function FieldProblem({ problem }: { problem: string }) {
  useAnnouncement(problem);
  return (
    <Text role="alert" variant="secondary" color="error">
      {problem}
    </Text>
  );
}

export function getFieldBoxStyle(colors: Colors): ViewStyle {
  return {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  };
}

const styles = StyleSheet.create({ frame: { gap: 4 } });
