import type { ComponentType } from 'react';

export type StorageService = {
  getAllKeys: () => Promise<string[]>;
  getItem: (key: string) => Promise<string | null>;
  /** Writes all `entries` in one transaction. Overlapping calls fail. */
  multiSet: (entries: [key: string, value: string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
};

export type HapticEffect = 'tick' | 'key-press' | 'drag-start' | 'success' | 'error';

export type HapticsService = {
  /** Does nothing on a device without haptics. */
  playEffect: (effect: HapticEffect) => void;
};

export type ClipboardService = {
  readText: () => Promise<string>;
  writeText: (text: string) => Promise<void>;
};

export type PickedFile = {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
};

export type OutputFile = {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
};

export type FileService = {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Resolves when the share sheet closes, also on cancel, so it never proves a save. */
  shareFile: (file: OutputFile) => Promise<void>;
  /** Asks for a directory and writes `file` into it. Offered on Android only. */
  saveFileToDirectory: (file: OutputFile) => Promise<'saved' | 'canceled'>;
};

export type ConfirmationRequest = {
  title: string;
  message: string;
  /** Label of the destructive button. */
  confirmLabel: string;
  cancelLabel: string;
};

export type DialogService = {
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
};

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  value: Date;
  maximumDate: Date;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: Date) => void;
  /** Called when a picker that is a dialog (Android) closes, after any `onChange`. */
  onDismiss: () => void;
};

export type DeviceLocale = {
  /** ISO 3166-1 alpha-2, or an empty string when the device has no region. */
  regionCode: string;
  decimalSeparator: string;
  groupingSeparator: string;
  is24HourClock: boolean;
};

export type LocaleService = {
  getLocale: () => DeviceLocale;
};

export type TimeZoneService = {
  /** True if the device has left the time zone that `Date` uses. */
  hasChanged: () => boolean;
  /** Restarts the JavaScript runtime, which discards everything that is not stored. */
  reloadApp: () => Promise<void>;
};

export type AppearanceService = {
  /** Sets the color scheme of native dialogs, pickers and the keyboard. */
  setColorScheme: (colorScheme: 'system' | 'light' | 'dark') => void;
  /** Sets the color behind all screens, which shows during transitions. */
  setRootBackgroundColor: (color: string) => void;
};

/** Everything that needs a device. The entry point passes an implementation to `createApp`. */
export type Services = {
  storage: StorageService;
  haptics: HapticsService;
  clipboard: ClipboardService;
  files: FileService;
  dialogs: DialogService;
  locale: LocaleService;
  timeZone: TimeZoneService;
  appearance: AppearanceService;
  /** Mounted while picking. iOS draws it inline; Android opens a dialog and draws nothing. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
