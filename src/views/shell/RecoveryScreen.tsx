import { getErrorMessage, type FallbackProps } from 'react-error-boundary';
import { Button, EmptyState, Screen } from '../components';
import { ErrorDetail } from './ErrorDetail';

/** Replaces the navigator after a rendering error. The store and its autosave keep running. */
export function RecoveryScreen({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <Screen hasBottomBar={false}>
      <EmptyState
        illustration="lifebuoy"
        tone="error"
        title="This screen could not be shown"
        message="Your projects are safe. Go back to the list and carry on from there."
      >
        <Button label="Back to projects" onPress={() => resetErrorBoundary()} />
        <ErrorDetail detail={getErrorMessage(error) ?? 'Unknown error'} />
      </EmptyState>
    </Screen>
  );
}
