import { isTimestamp } from './timestamp';

test.each(['2027-01-31T23:59:59.999Z', '2028-02-29T00:00:00.000Z', '1900-01-01T00:00:00.000Z'])(
  'accepts %s',
  (text) => {
    expect(isTimestamp(text)).toBe(true);
  },
);

test.each([
  '2027-02-29T00:00:00.000Z',
  '2100-02-29T00:00:00.000Z',
  '2027-04-31T00:00:00.000Z',
  '2027-13-01T00:00:00.000Z',
  '2027-01-00T00:00:00.000Z',
  '2027-01-01T24:00:00.000Z',
  '2027-01-01T00:00:00Z',
  '2027-01-01T00:00:00.000+01:00',
  1798761600000,
])('rejects %s', (value) => {
  expect(isTimestamp(value)).toBe(false);
});
