import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime } from '../advance-time';
import { recordAnnouncements } from '../announcements';
import { buildConverterCard, buildState } from '../builders';
import { describeOnPlatform } from '../describe-on-platform';
import { pressButton } from '../press-control';
import { renderConverter } from '../screens/converter-screen';
import { chooseCardMenuItem } from '../screens/dashboard-screen';
import { renderAppWithState } from '../stored-state';

const METER_CARD = { value: 1, fromUnitId: 'meter', toUnitId: 'centimeter' } as const;

async function removeOnlyCard() {
  await renderAppWithState(buildState({ cards: [buildConverterCard({ title: 'Shelf' })] }));
  await chooseCardMenuItem('Shelf', 'Remove');
}

test('the converter announces the result when typing pauses', async () => {
  await renderConverter(METER_CARD);
  const announcements = recordAnnouncements();

  await pressButton('2');
  await pressButton('5');
  await advanceTime(900);

  expect(announcements).toEqual(['25 metres is 2,500 centimetres']);
});

test('a toast announces its action', async () => {
  const announcements = recordAnnouncements();

  await removeOnlyCard();

  expect(announcements).toEqual(['Card removed. Undo is available.']);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with a screen reader %s, %i Undo button remains after 20 s',
  async (isEnabled, expectedCount) => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(isEnabled);
    await removeOnlyCard();

    await advanceTime(20_000);

    expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(expectedCount);
  },
);

describeOnPlatform('ios', () => {
  test('a toast is announced at a priority that VoiceOver does not interrupt', async () => {
    await renderConverter(METER_CARD);

    await pressButton('Copy centimetres');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      'Copied',
      {
        queue: true,
        priority: 'high',
      },
    );
  });

  test('the escape gesture closes the converter', async () => {
    await renderConverter(METER_CARD);

    fireEvent(screen.getByRole('button', { name: 'Swap units' }), 'accessibilityEscape');
    await advanceTime(0);

    expect(screen.queryByRole('button', { name: 'Swap units' })).toBeNull();
  });
});
