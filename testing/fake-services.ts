import type {
  AppearanceService,
  ClipboardService,
  ConfirmationRequest,
  DeviceLocale,
  DialogService,
  HapticEffect,
  HapticsService,
  LocaleService,
  Services,
  TimeZoneService,
} from '@/services/services';

import { FakeDateTimePicker } from './fakes/fake-date-time-picker';
import { createFakeFiles, type FakeFiles } from './fakes/fake-files';
import { createFakeStorage, type FakeStorage } from './fakes/fake-storage';

type FakeHaptics = HapticsService & { playedEffects: HapticEffect[] };
type FakeClipboard = jest.Mocked<ClipboardService> & { text: string };
type FakeDialogs = jest.Mocked<DialogService> & {
  requests: ConfirmationRequest[];
  /** The user's answer to every confirmation. */
  isConfirmed: boolean;
};

/** Each asynchronous method is a `jest.fn`, so `mockRejectedValueOnce` makes one call fail. */
export type FakeServices = Services & {
  storage: FakeStorage;
  haptics: FakeHaptics;
  clipboard: FakeClipboard;
  files: FakeFiles;
  dialogs: FakeDialogs;
  timeZone: jest.Mocked<TimeZoneService>;
  appearance: jest.Mocked<AppearanceService>;
};

const BRITISH_LOCALE: DeviceLocale = {
  regionCode: 'GB',
  decimalSeparator: '.',
  groupingSeparator: ',',
  is24HourClock: true,
};

function createFakeHaptics(): FakeHaptics {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, playEffect: (effect) => void playedEffects.push(effect) };
}

function createFakeClipboard(): FakeClipboard {
  const clipboard: FakeClipboard = {
    text: '',
    readText: jest.fn(async () => clipboard.text),
    writeText: jest.fn(async (text) => {
      clipboard.text = text;
    }),
  };
  return clipboard;
}

function createFakeDialogs(): FakeDialogs {
  const dialogs: FakeDialogs = {
    requests: [],
    isConfirmed: true,
    requestConfirmation: jest.fn(async (request) => {
      dialogs.requests.push(request);
      return dialogs.isConfirmed;
    }),
  };
  return dialogs;
}

export function createFakeLocale(overrides: Partial<DeviceLocale> = {}): LocaleService {
  const locale = { ...BRITISH_LOCALE, ...overrides };
  return { getLocale: () => locale };
}

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return {
    storage: createFakeStorage(),
    haptics: createFakeHaptics(),
    clipboard: createFakeClipboard(),
    files: createFakeFiles(),
    dialogs: createFakeDialogs(),
    locale: createFakeLocale(),
    timeZone: { hasChanged: jest.fn(() => false), reloadApp: jest.fn() },
    appearance: { setColorScheme: jest.fn(), setRootBackgroundColor: jest.fn() },
    DateTimePicker: FakeDateTimePicker,
    ...overrides,
  };
}
