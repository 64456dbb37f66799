import { registerRootComponent } from 'expo';
import { AccessibilityInfo } from 'react-native';

import { createApp } from '@/create-app';
import { createStorageEntries } from '@/persistence/storage-entries';

import { createDemoState } from './demo-data/create-demo-state';
import { emulateFontScale, emulateWindowDimensions } from './emulate-display';
import { emulateLongPress } from './emulate-long-press';
import { createBrowserServices } from './services/create-browser-services';

/** Starts the app with browser services. docs/testing.md lists the URL parameters. */
export async function startPreview(): Promise<void> {
  const searchParams = new URLSearchParams(window.location.search);
  const fontScale = Number(searchParams.get('fontScale') ?? 1);
  const services = createBrowserServices();

  if (searchParams.has('demo') && (await services.storage.getAllKeys()).length === 0) {
    const entries = createStorageEntries(createDemoState(new Date()));
    await services.storage.multiSet(Object.entries(entries));
  }
  emulateWindowDimensions(fontScale);
  emulateFontScale(fontScale);
  emulateLongPress();
  // react-native-web always reports a screen reader.
  AccessibilityInfo.isScreenReaderEnabled = async () => false;
  window.isStorageFull = searchParams.has('storageFull');
  registerRootComponent(createApp(services));
}
