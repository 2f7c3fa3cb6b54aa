import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createOptimizedStore } from '../../../tests/support/store/projectStore';
import { deleteProject } from '../../store/projects/projectThunks';
import { getLayoutId } from '../../utils/report';
import { OverlayProvider } from '../components';
import { ServicesContext } from '../ServicesContext';
import { CutStepsScreen } from './CutStepsScreen';

const Stack = createNativeStackNavigator();

/** Each part needs a sheet of its own, so the one layout has `sheetCount` copies. */
async function renderCutSteps(sheetCount = 1) {
  const { store, projectId, services } = await createOptimizedStore(
    { parts: [{ lengthMm: 2000, widthMm: 1000, quantity: sheetCount }] },
    { setKeepAwake: jest.fn(), triggerHapticTap: jest.fn() },
  );
  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <OverlayProvider>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen
                name="CutSteps"
                component={CutStepsScreen}
                initialParams={{ projectId, layoutId: getLayoutId(0, 0) }}
              />
            </Stack.Navigator>
          </NavigationContainer>
        </OverlayProvider>
      </Provider>
    </ServicesContext>,
  );
  await screen.findByRole('button', { name: 'Done, next cut' });
  return { store, projectId, services };
}

async function pressControl(role: 'button' | 'radio', name: string) {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

it('keeps the screen awake until it closes', async () => {
  const { services } = await renderCutSteps();
  expect(services.setKeepAwake).toHaveBeenLastCalledWith(true);
  screen.unmount();
  expect(services.setKeepAwake).toHaveBeenLastCalledWith(false);
});

it('gives one haptic tap for a finished cut', async () => {
  const { services } = await renderCutSteps();
  await pressControl('button', 'Done, next cut');
  expect(services.triggerHapticTap).toHaveBeenCalledTimes(1);
});

it('names the stock to fetch in the first step', async () => {
  await renderCutSteps();
  expect(
    screen.getByText(/^Start with the 2440 × 1220 mm sheet of Birch plywood/),
  ).toBeOnTheScreen();
});

it('reaches a copy past the first page of the picker', async () => {
  await renderCutSteps(40);
  await pressControl('button', 'Sheet 1 of 40');
  await pressControl('radio', 'Later sheets…');
  await pressControl('radio', 'Sheet 35 of 40');
  expect(screen.getByRole('button', { name: 'Sheet 35 of 40' })).toBeOnTheScreen();
});

it('says so when the layout disappears under it', async () => {
  const { store, projectId } = await renderCutSteps();
  await act(async () => store.dispatch(deleteProject(projectId)));
  expect(screen.getByText('This layout is gone')).toBeOnTheScreen();
});
