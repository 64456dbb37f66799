import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { advanceTime } from '@testing/advance-time';
import { describeOnPlatform } from '@testing/describe-on-platform';

import { Button } from '../button';
import { BottomSheet } from './bottom-sheet';

async function selectItem() {
  const calls: string[] = [];
  jest.useFakeTimers();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <BottomSheet title="Menu" onClose={() => calls.push('onClose')}>
        {(closeSheet) => (
          <Button label="Share" onPress={() => closeSheet(() => calls.push('afterClose'))} />
        )}
      </BottomSheet>
    </SafeAreaInsetsContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  await advanceTime(200);
  return calls;
}

test('closes before it runs the selected action', async () => {
  expect(await selectItem()).toEqual(['onClose', 'afterClose']);
});

describeOnPlatform('ios', () => {
  test('runs no action until the system has dismissed the Modal', async () => {
    const dismissalSpy = jest.spyOn(Modal.prototype, 'componentDidUpdate').mockImplementation();

    const calls = await selectItem();
    dismissalSpy.mockRestore();

    expect(calls).toEqual([]);
  });
});
