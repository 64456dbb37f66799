import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { describeOnPlatform } from '@testing/describe-on-platform';
import { pressButton } from '@testing/press-control';
import { renderApp } from '@testing/render-app';

beforeEach(async () => {
  await renderApp({ initialUrl: '/card-editor' });
  await pressButton('Length');
});

describeOnPlatform('android', () => {
  async function pressBackButton() {
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  }

  test('the back button returns to the previous step', async () => {
    await pressBackButton();

    expect(screen.getByRole('button', { name: 'Length' })).toBeOnTheScreen();
  });

  test('the back button closes the sheet from the first step', async () => {
    await pressButton('Back');

    await pressBackButton();

    expect(screen.queryByText('New card')).toBeNull();
  });
});

describeOnPlatform('ios', () => {
  test('the escape gesture returns to the previous step', () => {
    fireEvent(screen.getByText('New card'), 'accessibilityEscape');

    expect(screen.getByRole('button', { name: 'Length' })).toBeOnTheScreen();
  });
});
