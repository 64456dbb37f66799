import * as SplashScreen from 'expo-splash-screen';

import { changeAppState } from '@testing/app-state';
import { buildConverterCard, buildState } from '@testing/builders';
import { createFakeServices } from '@testing/fake-services';
import { createFakeStorage } from '@testing/fakes/fake-storage';
import { pressButton } from '@testing/press-control';
import { pressKeys } from '@testing/press-keys';
import { renderApp } from '@testing/render-app';
import { readStoredState, renderAppWithState } from '@testing/stored-state';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

beforeEach(() => jest.mocked(SplashScreen.hide).mockClear());

test('hides the splash screen only after slow storage has been read', async () => {
  const services = createFakeServices();
  services.storage.getAllKeys.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(() => resolve(['main']), 200)),
  );

  await renderAppWithState(buildState(), { services });

  const [hideOrder] = jest.mocked(SplashScreen.hide).mock.invocationCallOrder;
  expect(hideOrder).toBeGreaterThan(services.storage.getItem.mock.invocationCallOrder[0]);
});

test('hides the splash screen when loading fails', async () => {
  await renderApp({ services: createFakeServices({ storage: createFakeStorage({ main: '{' }) }) });

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test.each(['inactive', 'background'] as const)(
  'saves typing when the app becomes %s',
  async (status) => {
    const state = buildState({ cards: [buildConverterCard()] });
    const services = await renderAppWithState(state);
    await pressButton(/^Weight: /);

    pressKeys('75');
    await changeAppState(status);

    expect((await readStoredState(services)).cards).toMatchObject([{ lastValue: 75 }]);
  },
);
