import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import type { InputOverrides } from '../../../tests/support/builders/records';
import { createManualSolver } from '../../../tests/support/createManualSolver';
import { createProjectStore } from '../../../tests/support/store/projectStore';
import { OverlayProvider } from '../components';
import { ResultsTab } from './ResultsTab';

async function renderResultsTab(overrides: InputOverrides = {}) {
  const { runs, startSolver } = createManualSolver();
  const { store, projectId } = await createProjectStore(overrides, { startSolver });
  render(
    <Provider store={store}>
      <NavigationContainer>
        <OverlayProvider>
          <ResultsTab projectId={projectId} onShowTab={() => {}} />
        </OverlayProvider>
      </NavigationContainer>
    </Provider>,
  );
  return runs;
}

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

it('offers to add a part to a project without any', async () => {
  await renderResultsTab({ parts: [] });
  expect(screen.getByRole('button', { name: 'Add part' })).toBeOnTheScreen();
});

it('does not offer "Use this plan" before there is a plan', async () => {
  await renderResultsTab();
  await pressButton('Optimize');
  expect(screen.getByRole('button', { name: 'Use this plan' })).toBeDisabled();
});

it('shows "Layout check failed" and no plan when the checker refuses it', async () => {
  const runs = await renderResultsTab();
  await pressButton('Optimize');
  await act(async () => runs[0].finish({ status: 'check-failed', violations: ['Parts overlap'] }));
  expect(screen.getByText('Layout check failed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
});

it('recovers with "Try again" after the solver throws', async () => {
  const runs = await renderResultsTab();
  await pressButton('Optimize');
  await act(async () => runs[0].fail(new Error('out of memory')));
  await pressButton('Try again');
  await act(async () => runs[1].finish());
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeOnTheScreen();
});
