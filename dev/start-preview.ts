import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';

import { emulateFontScale, emulateWindowDimensions } from './emulate-display';
import { createBrowserServices } from './services/create-browser-services';

/** Starts the app with browser services. docs/testing.md lists the URL parameters. */
export async function startPreview(): Promise<void> {
  const searchParams = new URLSearchParams(window.location.search);
  const fontScale = Number(searchParams.get('fontScale') ?? 1);
  const services = createBrowserServices();

  emulateWindowDimensions(fontScale);
  emulateFontScale(fontScale);
  window.isStorageFull = searchParams.has('storageFull');
  registerRootComponent(createApp(services));
}
