import { AUTO_FORMAT } from '@testing/format-options';

import { createConversion } from './conversion';
import { createConverterState } from './converter-state';
import { pasteQuantity } from './paste-quantity';

function pasteText(text, fromUnitId, toUnitId) {
  const state = createConverterState(
    createConversion({ value: 1, fromUnitId, toUnitId }),
    'from',
    AUTO_FORMAT,
  );
  return pasteQuantity(state, text, { regionCode: 'GB', decimalSeparator: '.' });
}

test.each([
  [' 1,250.5\n', 'gram', 'ounce', 'gram', ['1250.5']],
  ['5:30', 'pace-per-mile', 'mile-per-hour', 'pace-per-mile', ['5', '30']],
  ['1:52:08', 'hour-minute-second', 'second', 'hour-minute-second', ['1', '52', '8']],
  ['24:37', 'hour-minute-second', 'second', 'hour-minute-second', ['0', '24', '37']],
  [`5'11"`, 'meter', 'centimeter', 'foot-inch', ['5', '11']],
  ['⅔ cup', 'us-cup', 'liter', 'us-cup', ['2/3']],
  ['5.5', 'foot-inch', 'centimeter', 'foot-inch', ['5', '6']],
  ['3/4', 'inch', 'fractional-inch', 'inch', ['3/4']],
  ['2', 'butter-stick', 'us-cup', 'butter-stick', ['2']],
  ['1:30', 'minute', 'second', 'hour-minute-second', ['0', '1', '30']],
  ['2 pints', 'us-pint', 'liter', 'us-pint', ['2']],
])('pastes %j into %s', (text, fromUnitId, toUnitId, unitId, fieldTexts) => {
  expect(pasteText(text, fromUnitId, toUnitId).conversion).toMatchObject({
    fromUnitId: unitId,
    toUnitId,
    input: { unitId, fieldTexts },
  });
});

test('exchanges the units when the pasted one is on the other side', () => {
  expect(pasteText('80 kg', 'pound', 'kilogram').conversion).toMatchObject({
    fromUnitId: 'kilogram',
    toUnitId: 'pound',
  });
});

test('applies a pasted ingredient', () => {
  expect(pasteText('2 cups flour', 'us-cup', 'milliliter').conversion).toMatchObject({
    ingredientId: 'plain-flour',
    toUnitId: 'gram',
  });
});

test('reports a quantity of another category', () => {
  expect(pasteText('80 kg', 'meter', 'foot')).toEqual({
    status: 'other-category',
    categoryId: 'weight',
  });
});

test.each(['', 'hello', '1e99'])('finds no quantity in %j', (text) => {
  expect(pasteText(text, 'meter', 'foot')).toEqual({ status: 'no-quantity' });
});
