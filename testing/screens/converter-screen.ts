import { fireEvent, screen } from '@testing-library/react-native';

import { TICK_SPACING } from '@/components/ruler/ruler-metrics';

import { advanceTime, TRANSITION_DURATION_MS } from '../advance-time';
import { buildConverterCard, buildState } from '../builders';
import { createFakeServices, type FakeServices } from '../fake-services';
import { dragPanGesture } from '../gestures';
import { renderAppWithState } from '../stored-state';

/** Stores one card, and starts the app in its converter. */
export function renderConverter(
  cardOverrides: Parameters<typeof buildConverterCard>[0] = {},
  services = createFakeServices(),
): Promise<FakeServices> {
  const card = buildConverterCard(cardOverrides);
  return renderAppWithState(buildState({ cards: [card] }), {
    services,
    initialUrl: `/converter/${card.id}`,
  });
}

/** Opens the picker of the control named `controlLabel`, and selects `optionName`. */
export async function selectPickerOption(
  controlLabel: string | RegExp,
  optionName: string,
): Promise<void> {
  fireEvent.press(screen.getByLabelText(controlLabel));
  fireEvent.press(screen.getByRole('radio', { name: optionName }));
  await advanceTime(TRANSITION_DURATION_MS);
}

/** A positive `stepCount` raises the value. Resolves when a ruler with no fling is at rest. */
export async function dragRuler(
  rulerLabel: string,
  stepCount: number,
  options: { frameCount?: number; velocityX?: number } = {},
): Promise<void> {
  await dragPanGesture(rulerLabel, { translationX: -stepCount * TICK_SPACING, ...options });
  await advanceTime(TRANSITION_DURATION_MS);
}
