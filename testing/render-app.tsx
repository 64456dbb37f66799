import { renderRouter, screen } from 'expo-router/testing-library';
import type { PropsWithChildren, ReactElement } from 'react';

import { ServicesContext } from '@/services/use-services';

import { advanceTime, FRAME_DURATION_MS } from './advance-time';
import { changeAppState, resetAppState } from './app-state';
import { createFakeServices, type FakeServices } from './fake-services';

type RenderAppOptions = {
  services?: FakeServices;
  initialUrl?: string;
  /** Start time of the fake clock, as an ISO 8601 string. */
  now?: string;
};

/** Renders the real routes under fake timers, and resolves when the first screen shows text. */
export async function renderApp({
  services = createFakeServices(),
  initialUrl = '/',
  now,
}: RenderAppOptions = {}): Promise<FakeServices> {
  function ServicesProvider({ children }: PropsWithChildren): ReactElement {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }

  if (now !== undefined) {
    jest.useFakeTimers({ now: new Date(now) });
  }
  renderRouter('./src/app', { initialUrl, wrapper: ServicesProvider });
  await advanceTime(0);
  await screen.findAllByText(/./, { includeHiddenElements: true });
  await advanceTime(FRAME_DURATION_MS);
  return services;
}

/** Sends the app to the background, ends it with its pending timers, and starts it again. */
export async function restartApp(services: FakeServices, initialUrl = '/'): Promise<void> {
  await changeAppState('background');
  await screen.unmountAsync();
  resetAppState();
  await renderApp({ services, initialUrl });
}
