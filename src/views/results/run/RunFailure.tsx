import { StyleSheet } from 'react-native';
import { useAppDispatch } from '../../../store/hooks';
import {
  dismissRunFailure,
  type OptimizationFailure,
} from '../../../store/optimization/optimizationSlice';
import { BottomBar, Button, EmptyState, Text } from '../../components';
import { useOptimize } from '../useOptimize';

const FAILURE_TEXTS: Record<OptimizationFailure['cause'], { title: string; message: string }> = {
  'check-failed': {
    title: 'Layout check failed',
    message:
      'The plan did not pass its independent check, so it was not kept. Your project is unchanged. A different first cut or trim may get past this.',
  },
  'solver-error': {
    title: 'Optimizing stopped',
    message: 'Something went wrong before a plan was ready. Your project is unchanged.',
  },
};

interface RunFailureProps {
  projectId: string;
  failure: OptimizationFailure;
  hasResult: boolean;
}

export function RunFailure({ projectId, failure, hasResult }: RunFailureProps) {
  const dispatch = useAppDispatch();
  const { startOptimization } = useOptimize(projectId);
  return (
    <>
      <EmptyState
        illustration="alert-circle-outline"
        tone="error"
        {...FAILURE_TEXTS[failure.cause]}
      >
        <Text
          selectable
          variant="caption"
          color="textSecondary"
          numberOfLines={4}
          style={styles.detail}
        >
          {failure.detail}
        </Text>
      </EmptyState>
      <BottomBar>
        {hasResult && (
          <Button
            label="Previous plan"
            variant="secondary"
            isStretched
            onPress={() => dispatch(dismissRunFailure(projectId))}
          />
        )}
        <Button label="Try again" isStretched onPress={startOptimization} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ detail: { textAlign: 'center' } });
