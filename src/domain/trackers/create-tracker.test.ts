import { createTracker } from './create-tracker';

test.each([
  ['weight', 'DE', 'weight', 'kilogram'],
  ['weight', 'GB', 'weight', 'stone-pound'],
  ['weight', 'US', 'weight', 'pound'],
  ['height', 'US', 'length', 'foot-inch'],
  ['waist', '', 'length', 'centimeter'],
  ['distance', 'GB', 'length', 'mile'],
  ['temperature', 'GB', 'temperature', 'celsius'],
  ['temperature', 'US', 'temperature', 'fahrenheit'],
  ['run-time', 'US', 'time', 'hour-minute-second'],
  ['custom', 'US', null, null],
] as const)(
  'starts a %s tracker in region "%s" as %s in %s',
  (type, regionCode, categoryId, displayUnitId) => {
    const tracker = createTracker({
      id: 'id',
      type,
      regionCode,
      createdAt: '2027-01-09T09:41:00.000Z',
    });

    expect(tracker).toMatchObject({ categoryId, displayUnitId });
  },
);
