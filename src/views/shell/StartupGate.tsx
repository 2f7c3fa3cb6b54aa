import { useEffect, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectStartup } from '../../store/persistence/startupSlice';
import { startApp } from '../../store/persistence/startupThunks';
import { Button, EmptyState, LoadingState, Screen } from '../components';
import { useServices } from '../ServicesContext';
import { ErrorDetail } from './ErrorDetail';

/** Opens the database, and shows `children` once the stored data is in the store. */
export function StartupGate({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const services = useServices();
  const startup = useAppSelector(selectStartup);

  useEffect(() => {
    dispatch(startApp()).finally(() => services.hideSplashScreen());
  }, [dispatch, services]);

  if (startup.status === 'ready') return children;
  return (
    <Screen hasBottomBar={false}>
      {startup.status === 'loading' && <LoadingState label="Opening your projects" />}
      {startup.status === 'failed' && startup.cause === 'newer-version' && (
        <EmptyState
          illustration="cellphone-arrow-down"
          tone="warning"
          title="Update Ripwise to continue"
          message="Your projects were saved by a newer version of Ripwise. They are untouched, and will open again once you update the app."
        />
      )}
      {startup.status === 'failed' && startup.cause === 'unreadable' && (
        <EmptyState
          illustration="database-alert-outline"
          tone="error"
          title="Your projects could not be opened"
          message="Nothing has been changed or deleted. Check that the phone has free storage, then try again. Do not reinstall the app: that would erase your projects."
        >
          <Button label="Try again" icon="refresh" onPress={() => dispatch(startApp())} />
          <ErrorDetail detail={startup.detail} />
        </EmptyState>
      )}
    </Screen>
  );
}
