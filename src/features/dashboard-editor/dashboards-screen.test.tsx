import { screen } from '@testing-library/react-native';

import { buildState } from '@testing/builders';
import { buildNumberedCards, buildNumberedDashboards } from '@testing/dashboard-builders';
import { performAccessibilityAction, pressButton } from '@testing/press-control';
import { restartApp } from '@testing/render-app';
import { readStoredState, renderAppWithState } from '@testing/stored-state';

function renderSwitcher(dashboardCount: number) {
  const state = buildState({
    dashboards: buildNumberedDashboards(dashboardCount),
    cards: buildNumberedCards(['small', 'small']),
  });
  return renderAppWithState(state, { initialUrl: '/dashboards' });
}

test('choosing a dashboard closes the sheet and shows it', async () => {
  await renderSwitcher(3);

  await pressButton('Dashboard 2, No cards');

  expect(screen).toHavePathname('/');
  expect(screen.getByRole('heading', { name: 'Dashboard 2' })).toBeOnTheScreen();
});

test('the app reopens on the dashboard last used', async () => {
  const services = await renderSwitcher(3);
  await pressButton('Dashboard 3, No cards');

  await restartApp(services);

  expect(screen.getByRole('heading', { name: 'Dashboard 3' })).toBeOnTheScreen();
});

test('a screen reader can move a dashboard', async () => {
  const services = await renderSwitcher(3);

  await performAccessibilityAction(screen.getByLabelText('Dashboard 1, 2 cards'), 'Move later');

  const { dashboards } = await readStoredState(services);
  expect(dashboards.map(({ name }) => name)).toEqual(['Dashboard 2', 'Dashboard 1', 'Dashboard 3']);
});

test('the confirmation of a deletion gives the number of cards', async () => {
  const { dialogs } = await renderSwitcher(2);
  await pressButton('Edit');

  await pressButton('Delete Dashboard 1');

  expect(dialogs.requests).toMatchObject([
    {
      title: 'Delete “Dashboard 1”?',
      message: 'This also deletes its 2 cards. Your trackers and their readings are kept.',
    },
  ]);
});

test('deleting the active dashboard removes its cards and activates another', async () => {
  const services = await renderSwitcher(2);
  await pressButton('Edit');

  await pressButton('Delete Dashboard 1');

  expect(await readStoredState(services)).toMatchObject({
    activeDashboardId: 'dashboard-2',
    dashboards: [{ id: 'dashboard-2', sortIndex: 0 }],
    cards: [],
  });
});

test('a canceled deletion keeps the dashboard', async () => {
  const services = await renderSwitcher(2);
  services.dialogs.isConfirmed = false;
  await pressButton('Edit');

  await pressButton('Delete Dashboard 1');

  expect((await readStoredState(services)).dashboards).toHaveLength(2);
});

test('the only dashboard cannot be deleted', async () => {
  await renderSwitcher(1);

  await pressButton('Edit');

  expect(screen.getByRole('button', { name: 'Delete Dashboard 1' })).toBeDisabled();
});

test('at 20 dashboards the limit replaces New dashboard', async () => {
  await renderSwitcher(20);

  expect(screen.getByText(/You can have up to 20 dashboards/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New dashboard' })).toBeNull();
});
