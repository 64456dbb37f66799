import type { Services } from '@/services/services';

import { deviceAppearance } from './device-appearance';
import { deviceClipboard } from './device-clipboard';
import { DeviceDateTimePicker } from './device-date-time-picker';
import { deviceDialogs } from './device-dialogs';
import { deviceFiles } from './device-files';
import { deviceHaptics } from './device-haptics';
import { deviceLocale } from './device-locale';
import { deviceStorage } from './device-storage';
import { createDeviceTimeZone } from './device-time-zone';
import { scheduleTemporaryFileCleanup } from './temporary-files';

export function createDeviceServices(): Services {
  scheduleTemporaryFileCleanup();

  return {
    storage: deviceStorage,
    haptics: deviceHaptics,
    clipboard: deviceClipboard,
    files: deviceFiles,
    dialogs: deviceDialogs,
    locale: deviceLocale,
    timeZone: createDeviceTimeZone(),
    appearance: deviceAppearance,
    DateTimePicker: DeviceDateTimePicker,
  };
}
