import type { Reading } from '@/domain/trackers/reading';
import type { Tracker } from '@/domain/trackers/tracker';

import { buildState, buildTracker } from '../builders';
import type { FakeServices } from '../fake-services';
import { pressButton } from '../press-control';
import { readStoredState, renderAppWithState } from '../stored-state';

type ImportSetup = { trackers?: Tracker[]; readings?: Reading[]; href?: string };

export function renderCsvImport({
  trackers = [buildTracker()],
  readings = [],
  href = '/csv-import?trackerId=tracker-1',
}: ImportSetup = {}): Promise<FakeServices> {
  return renderAppWithState(buildState({ trackers, readings }), { initialUrl: href });
}

export async function openCsvFile(
  content: string | Uint8Array,
  setup?: ImportSetup,
): Promise<FakeServices> {
  const services = await renderCsvImport(setup);
  services.files.queuePickedFile('weight.csv', content);
  await pressButton('Choose file');
  return services;
}

export async function readStoredValues(services: FakeServices): Promise<number[]> {
  const { readingsByTrackerId } = await readStoredState(services);
  return Object.values(readingsByTrackerId)
    .flat()
    .map(({ valueBase }) => valueBase);
}
