import { screen } from '@testing-library/react-native';

import { renderTracker } from '@testing/screens/tracker-screen';
import { buildReadings } from '@testing/tracker-fixtures';

test('leaves taps to its unit picker while the keyboard is open', async () => {
  await renderTracker({ readings: buildReadings({ '2027-01-09': 80 }) });

  const readingList = screen.UNSAFE_root.findAllByType('RCTScrollView').at(-1);

  expect(readingList).toContainElement(screen.getByLabelText(/^Display unit/));
  expect(readingList).toHaveProp('keyboardShouldPersistTaps', 'handled');
});
