import { screen, userEvent } from '@testing-library/react-native';

import type { Reading } from '@/domain/trackers/reading';
import type { Tracker } from '@/domain/trackers/tracker';

import { advanceTime } from './advance-time';
import { buildState, buildTracker } from './builders';
import type { FakeServices } from './fake-services';
import { readStoredState, renderAppWithState } from './stored-state';

type ImportSetup = { trackers?: Tracker[]; readings?: Reading[]; href?: string };

/** Also waits for a sheet to close and for a write to end. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(300);
}

export function openImport({
  trackers = [buildTracker()],
  readings = [],
  href = '/csv-import?trackerId=tracker-1',
}: ImportSetup = {}): Promise<FakeServices> {
  return renderAppWithState(buildState({ trackers, readings }), { initialUrl: href });
}

export async function openFile(
  content: string | Uint8Array,
  setup?: ImportSetup,
): Promise<FakeServices> {
  const services = await openImport(setup);
  services.files.queuePickedFile('weight.csv', content);
  await pressControl('Choose file');
  return services;
}

export async function readStoredValues(services: FakeServices): Promise<number[]> {
  const { readingsByTrackerId } = await readStoredState(services);
  return Object.values(readingsByTrackerId)
    .flat()
    .map(({ valueBase }) => valueBase);
}
