import { screen } from '@testing-library/react-native';

import { advanceTime } from '@testing/advance-time';
import { buildConverterCard, buildState } from '@testing/builders';
import { performAccessibilityAction } from '@testing/press-control';
import { pressKeys } from '@testing/press-keys';
import { dragRuler, renderConverter } from '@testing/screens/converter-screen';
import { readStoredState, renderAppWithState } from '@testing/stored-state';

const RULER_LABEL = 'Kilograms ruler';

function getRulerValueText() {
  return screen.getByRole('adjustable').props['aria-valuetext'];
}

test('snaps to a multiple of its step', async () => {
  await renderConverter({ value: 20.04 });

  await dragRuler(RULER_LABEL, 3);

  expect(getRulerValueText()).toBe('20.3 kilograms');
});

test.each([
  ['keeps moving after a fling', -960, '22.3 kilograms'],
  ['stops after a slow release', -200, '20.3 kilograms'],
])('%s', async (_, velocityX, expectedText) => {
  await renderConverter({ value: 20 });

  await dragRuler(RULER_LABEL, 3, { velocityX });
  await advanceTime(800);

  expect(getRulerValueText()).toBe(expectedText);
});

test('cancels a fling when a key is pressed', async () => {
  await renderConverter({ value: 20 });
  await dragRuler(RULER_LABEL, 3, { velocityX: -3000 });

  pressKeys('5');
  await advanceTime(800);

  expect(getRulerValueText()).toBe('5 kilograms');
});

test.each([
  ['stops at 0', 0.2, 'kilogram', 'gram', RULER_LABEL, '0 kilograms'],
  ['goes lower from a negative value', -0.2, 'kilogram', 'gram', RULER_LABEL, '−1.2 kilograms'],
  ['passes 0 for an angle', 2, 'degree', 'radian', 'Degrees ruler', '−8 degrees'],
  [
    'stops at absolute zero',
    -270,
    'celsius',
    'kelvin',
    'Degrees Celsius ruler',
    '−273 degrees Celsius',
  ],
])('%s', async (_, value, fromUnitId, toUnitId, rulerLabel, expectedText) => {
  await renderConverter({ value, fromUnitId, toUnitId });

  await dragRuler(rulerLabel, -10);

  expect(getRulerValueText()).toBe(expectedText);
});

test('fires one tick a frame on a fast drag', async () => {
  const services = await renderConverter();

  await dragRuler(RULER_LABEL, 40, { frameCount: 4 });

  expect(services.haptics.playedEffects).toHaveLength(4);
});

test('writes as soon as it comes to rest', async () => {
  const services = await renderConverter({ value: 20 });

  await dragRuler(RULER_LABEL, 3, { frameCount: 1 });

  expect((await readStoredState(services)).cards[0].lastValue).toBe(20.3);
});

test('moves with no tick when haptics are off', async () => {
  const state = buildState({
    cards: [buildConverterCard({ size: 'large' })],
    settings: { isHapticsEnabled: false },
  });
  const services = await renderAppWithState(state);

  await dragRuler(RULER_LABEL, 3);

  expect(getRulerValueText()).toBe('20.3 kilograms');
  expect(services.haptics.playedEffects).toEqual([]);
});

test("moves one step on a screen reader's increment", async () => {
  await renderConverter({ value: 20 });

  await performAccessibilityAction(screen.getByRole('adjustable'), 'increment');

  expect(getRulerValueText()).toBe('20.1 kilograms');
});
