import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createTestServices } from '../../../tests/support';
import { createCabinet, startStore } from '../../../tests/support/store';
import type { Services } from '../../services/types';
import { optimizeProject } from '../../store/optimization/optimizationThunks';
import { OverlayProvider, ToastHost } from '../components';
import { ExportBar } from './ExportBar';

async function renderExportBar(overrides: Partial<Services>) {
  const store = await startStore(createTestServices(overrides));
  const { projectId } = createCabinet(store);
  await store.dispatch(optimizeProject(projectId));
  render(
    <Provider store={store}>
      <OverlayProvider>
        <ExportBar projectId={projectId} />
        <ToastHost />
      </OverlayProvider>
    </Provider>,
  );
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

describe('ExportBar', () => {
  it('says "No app to share to" when no app takes the file', async () => {
    await renderExportBar({ shareFile: async () => 'no-app' });
    fireEvent.press(getButton('Export text'));
    expect(await screen.findByText('No app to share to')).toBeOnTheScreen();
  });

  it('shows a failure to write the file', async () => {
    await renderExportBar({ shareFile: () => Promise.reject(new Error('ENOSPC')) });
    fireEvent.press(getButton('Export CSV'));
    expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
  });

  it('shows no message when the share sheet is dismissed', async () => {
    await renderExportBar({ shareFile: async () => 'dismissed' });
    fireEvent.press(getButton('Export text'));
    expect(getButton('Export text')).toBeDisabled();
    await waitFor(() => expect(getButton('Export text')).toBeEnabled());
    expect(screen.queryByText(/share/)).toBeNull();
  });

  it('shows progress for a PDF until it is cancelled', async () => {
    await renderExportBar({});
    fireEvent.press(getButton('Export PDF'));
    expect(screen.getByRole('progressbar', { name: 'Making the PDF' })).toBeOnTheScreen();

    fireEvent.press(getButton('Cancel export'));
    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(getButton('Export PDF')).toBeEnabled();
  });
});
