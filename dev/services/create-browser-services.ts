import type { Services } from '@/services/services';

import { BrowserDateTimePicker } from './browser-date-time-picker';
import { browserDialogs } from './browser-dialogs';
import { browserFiles } from './browser-files';
import { readBrowserLocale } from './browser-locale';
import { browserStorage } from './browser-storage';

export function createBrowserServices(): Services {
  const locale = readBrowserLocale();
  const rootStyle = document.documentElement.style;

  return {
    storage: browserStorage,
    haptics: { playEffect: () => undefined },
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: (text) => navigator.clipboard.writeText(text),
    },
    files: browserFiles,
    dialogs: browserDialogs,
    locale: { getLocale: () => locale },
    // A browser's Date follows the system's time zone.
    timeZone: { hasChanged: () => false, reloadApp: async () => location.reload() },
    appearance: {
      setColorScheme: (colorScheme) =>
        rootStyle.setProperty(
          'color-scheme',
          colorScheme === 'system' ? 'light dark' : colorScheme,
        ),
      setRootBackgroundColor: (color) => rootStyle.setProperty('--root-background-color', color),
    },
    DateTimePicker: BrowserDateTimePicker,
  };
}
