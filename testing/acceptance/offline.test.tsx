// The network is blocked in every screen test, so each of checks 1 to 11 also runs offline.
import { fireEvent, screen } from '@testing-library/react-native';

import { TICK_SPACING } from '@/components/ruler/ruler-metrics';
import { dragPanGesture } from '@testing/gestures';
import { takeNetworkCalls } from '@testing/network-guard';
import { pickDateTime } from '@testing/pick-date-time';
import { pressKeys } from '@testing/press-keys';
import { renderApp, restartApp } from '@testing/render-app';
import { readStoredState } from '@testing/stored-state';

import { pressButton, pressControl } from '../press-control';
import { chooseCardMenuItem, dropCard, getCard, getCardLabels } from '../screens/dashboard-screen';

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

function createDashboard(templateName: string) {
  return pressButtons(/switch dashboard$/, 'New dashboard', templateName, 'Create dashboard');
}

async function addReading(keySequence: string, takenAt: Date) {
  await pressButton('Add reading');
  pressKeys(keySequence);
  await pressButton('Date: Today');
  await pickDateTime(takenAt);
  await pressButton('Save');
}

describe('acceptance check 12: offline', () => {
  test.each(['fetch', 'XMLHttpRequest', 'WebSocket'])('%s throws and is recorded', (apiName) => {
    expect(() => globalThis[apiName]()).toThrow('Network access is blocked');
    expect(takeNetworkCalls()).toEqual([apiName]);
  });

  test('adding a card and converting make no network call', async () => {
    const services = await renderApp();

    await pressButtons('Add card', 'Length', 'Choose size', 'Add card');
    fireEvent.press(getCard('Length'));
    pressKeys('5→11');
    await pressButton(/^To unit/);
    await pressControl('radio', 'Metres');
    await pressButton('Close');
    await restartApp(services);

    expect(getCard('Length')).toHaveTextContent(/1\.8034 m/);
    expect(takeNetworkCalls()).toEqual([]);
  });

  test('using a template, the ruler, Duplicate and reordering make no network call', async () => {
    await renderApp();

    await createDashboard('Everyday');
    await dragPanGesture('Kilograms ruler', { translationX: -3 * TICK_SPACING });
    await chooseCardMenuItem('Weight', 'Duplicate');
    await pressButton('Edit');
    await dropCard(3, 0);

    expect(getCardLabels()[0]).toMatch(/^Weight: 70\.3 kilograms/);
    expect(takeNetworkCalls()).toEqual([]);
  });

  test('logging, projecting and deleting a tracker make no network call', async () => {
    const services = await renderApp({ now: '2027-01-09T09:41:00Z' });
    await createDashboard('Fitness');
    await pressButton(/^Weight: /);

    await addReading('12→10', new Date(2027, 0, 1));
    await pressButton(/^Display unit/);
    await pressControl('radio', 'Kilograms');
    await addReading('80', new Date(2027, 0, 4));
    await addReading('79', new Date(2027, 0, 8));
    fireEvent.press(screen.getByRole('switch', { name: 'Projection' }));
    expect(screen.getByText('Estimate only, not medical advice')).toBeOnTheScreen();
    await pressButtons('Tracker menu', 'Delete tracker');

    expect((await readStoredState(services)).trackers).toMatchObject([{ type: 'run-time' }]);
    expect(takeNetworkCalls()).toEqual([]);
  });
});
