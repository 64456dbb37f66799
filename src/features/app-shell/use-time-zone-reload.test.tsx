import { changeAppState } from '@testing/app-state';
import type { FakeServices } from '@testing/fake-services';
import { pressButton, pressControl } from '@testing/press-control';
import { renderApp } from '@testing/render-app';

async function changeTimeZoneInBackground({ timeZone }: FakeServices) {
  await changeAppState('background');
  timeZone.hasChanged.mockReturnValue(true);
  await changeAppState('active');
}

test('reloads on a return to the app in another time zone', async () => {
  const services = await renderApp();

  await changeTimeZoneInBackground(services);

  expect(services.timeZone.reloadApp).toHaveBeenCalledTimes(1);
});

test('does not reload in the same time zone', async () => {
  const services = await renderApp();

  await changeAppState('background');
  await changeAppState('active');

  expect(services.timeZone.reloadApp).not.toHaveBeenCalled();
});

test('does not reload while a form is open', async () => {
  const services = await renderApp({ initialUrl: '/dashboard-editor' });

  await changeTimeZoneInBackground(services);

  expect(services.timeZone.reloadApp).not.toHaveBeenCalled();
});

test('reloads when the form closes', async () => {
  const services = await renderApp({ initialUrl: '/dashboard-editor' });
  await changeTimeZoneInBackground(services);

  await pressButton('Close');

  expect(services.timeZone.reloadApp).toHaveBeenCalledTimes(1);
});

test('does not reload while a change cannot be stored', async () => {
  const services = await renderApp({ initialUrl: '/settings' });
  services.storage.writeError = new Error('database or disk is full');
  await pressControl('radio', 'Dark');

  await changeTimeZoneInBackground(services);

  expect(services.timeZone.reloadApp).not.toHaveBeenCalled();
});
