import { screen, userEvent } from '@testing-library/react-native';

import { buildState } from '@testing/builders';
import { buildNumberedDashboards, buildNumberedTrackers } from '@testing/dashboard-builders';
import { doublePressButton, pressButton } from '@testing/press-control';
import { readStoredState, renderAppWithState } from '@testing/stored-state';

function renderNewDashboard(state = buildState()) {
  return renderAppWithState(state, { initialUrl: '/dashboard-editor' });
}

function enterName(name: string) {
  return userEvent.paste(screen.getByLabelText('Name'), name);
}

describe('a new dashboard', () => {
  test('takes its name and symbol from the template', async () => {
    await renderNewDashboard();

    await pressButton('Kitchen');
    await pressButton('Travel');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Travel');
    expect(screen.getByLabelText('Plane')).toBeChecked();
  });

  test('takes the name of the template after the typed name was cleared', async () => {
    await renderNewDashboard();
    await enterName('Cooking');
    await enterName('');

    await pressButton('Kitchen');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kitchen');
  });

  test('opens empty when it is blank', async () => {
    await renderNewDashboard();
    await enterName('Garage');

    await pressButton('Create dashboard');

    expect(screen.getByRole('heading', { name: 'Garage' })).toBeOnTheScreen();
    expect(screen.getByText('No cards yet')).toBeOnTheScreen();
  });

  test('needs a name that is more than spaces', async () => {
    await renderNewDashboard();
    await enterName('   ');

    await pressButton('Create dashboard');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Give the dashboard a name of 1 to 30 characters',
    );
  });

  test('is created once by a double tap', async () => {
    const services = await renderNewDashboard();
    await enterName('Garage');

    await doublePressButton('Create dashboard');

    const { dashboards } = await readStoredState(services);
    expect(dashboards.map(({ name }) => name)).toEqual(['My dashboard', 'Garage']);
  });

  test('keeps a typed name when the user declines to discard it', async () => {
    const { dialogs } = await renderNewDashboard();
    dialogs.isConfirmed = false;
    await enterName('Garage');

    await pressButton('Close');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Garage');
  });

  test('shows the limit instead of the form at 20 dashboards', async () => {
    await renderNewDashboard(buildState({ dashboards: buildNumberedDashboards(20) }));

    expect(screen.getByText(/You can have up to 20 dashboards/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('rejects a template that needs a 101st tracker', async () => {
    await renderNewDashboard(buildState({ trackers: buildNumberedTrackers(100) }));

    await pressButton('Fitness');

    expect(screen.getByRole('alert')).toHaveTextContent(/You can have up to 100 trackers/);
    expect(screen.getByRole('button', { name: 'Create dashboard' })).toBeDisabled();
  });
});

describe('an existing dashboard', () => {
  test('saves a trimmed name and a new symbol', async () => {
    const services = await renderAppWithState(buildState(), { initialUrl: '/dashboards' });
    await pressButton('Edit');
    await pressButton('Edit My dashboard');

    await enterName(' Boat ');
    await userEvent.press(screen.getByLabelText('Sailboat'));
    await pressButton('Save');

    const { dashboards } = await readStoredState(services);
    expect(dashboards).toMatchObject([{ name: 'Boat', symbol: 'sailboat' }]);
  });

  test('returns to the dashboard when its id is unknown', async () => {
    await renderAppWithState(buildState(), { initialUrl: '/dashboard-editor?dashboardId=deleted' });

    expect(screen).toHavePathname('/');
  });
});
