import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTestConnection, createTestServices } from '../tests/support';
import { App } from './App';

async function createProject(name) {
  await userEvent.press(await screen.findByRole('button', { name: 'Create project' }));
  await userEvent.paste(screen.getByLabelText('Project name'), name);
  await userEvent.press(screen.getByRole('button', { name: 'Create' }));
  await screen.findByText('No parts yet');
}

function leaveForeground() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  return act(async () => listeners.forEach(([, listener]) => listener('background')));
}

describe('start-up', () => {
  function createOpenerThatFailsOnce() {
    return jest
      .fn(createTestConnection)
      .mockRejectedValueOnce(new Error('unable to open database file'));
  }

  it('shows an error screen with the cause when the database cannot be opened', async () => {
    render(<App services={createTestServices({ openDatabase: createOpenerThatFailsOnce() })} />);
    expect(await screen.findByText('Your projects could not be opened')).toBeOnTheScreen();
    expect(screen.getByText(/unable to open database file/)).toBeOnTheScreen();
  });

  it('hides the splash screen even when the database cannot be opened', async () => {
    const hideSplashScreen = jest.fn();
    const services = createTestServices({
      openDatabase: createOpenerThatFailsOnce(),
      hideSplashScreen,
    });
    render(<App services={services} />);
    await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
  });

  it('opens the app when "Try again" succeeds', async () => {
    render(<App services={createTestServices({ openDatabase: createOpenerThatFailsOnce() })} />);
    await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));
    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  it('asks for an update when the database is from a newer version', async () => {
    const services = createTestServices();
    const connection = await services.openDatabase();
    await connection.executeTransaction([{ sql: 'PRAGMA user_version = 999' }]);
    render(<App services={services} />);
    expect(await screen.findByText('Update Ripwise to continue')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  async function renderWithFailingWrites() {
    const services = createTestServices();
    const connection = await services.openDatabase();
    render(<App services={services} />);
    await screen.findByText('No projects yet');
    const write = jest.spyOn(connection, 'executeTransaction');
    write.mockRejectedValue(new Error('database or disk is full'));
    await createProject('Cabinet');
    await leaveForeground();
    return write;
  }

  it('writes pending edits when the app leaves the foreground', async () => {
    const services = createTestServices();
    render(<App services={services} />);
    await createProject('Cabinet');
    await leaveForeground();
    const connection = await services.openDatabase();
    expect(await connection.queryRows({ sql: 'SELECT name FROM projects' })).toEqual([
      { name: 'Cabinet' },
    ]);
  });

  it('says so while a write fails, and keeps the edit on screen', async () => {
    const write = await renderWithFailingWrites();
    expect(await screen.findByText(/not saved yet/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Cabinet' })).toBeOnTheScreen();
    write.mockRestore();
    await leaveForeground();
  });

  it('removes the message when Retry succeeds', async () => {
    const write = await renderWithFailingWrites();
    write.mockRestore();
    await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));
    await waitFor(() => expect(screen.queryByText(/not saved yet/)).toBeNull());
  });
});

it('recovers from a rendering error with the project intact', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createTestServices();
  render(<App services={services} />);
  await createProject('Cabinet');
  const { locale } = services;
  const getLocale = jest.fn(() => locale);
  Object.defineProperty(services, 'locale', { get: getLocale });
  getLocale.mockImplementation(() => {
    throw new Error('injected rendering fault');
  });
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await screen.findByText('This screen could not be shown');

  getLocale.mockImplementation(() => locale);
  await userEvent.press(screen.getByRole('button', { name: 'Back to projects' }));
  expect(await screen.findByText('Cabinet')).toBeOnTheScreen();
  await leaveForeground();
  consoleError.mockRestore();
});
