import type { LucideIcon } from 'lucide-react-native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Cloud from 'lucide-react-native/icons/cloud';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';

/** Each claim depends on app.config.ts or src/device. Change them together. */
export const PRIVACY_STATEMENT: readonly { icon: LucideIcon; title: string; text: string }[] = [
  {
    icon: Smartphone,
    title: 'Your data stays on this phone',
    text: 'Units stores your dashboards, readings and settings here, and never uses the internet. On Android it doesn’t have permission to.',
  },
  {
    icon: ShieldCheck,
    title: 'No account, adverts or tracking',
    text: 'There are no analytics, and Units sends no crash reports. It changes only when you install an update.',
  },
  {
    icon: Cloud,
    title: 'Your phone’s own backup',
    text: 'An iPhone’s backup, in iCloud or on a computer, may hold your Units data. Android’s cloud backup doesn’t, but a direct transfer to a new phone may copy it.',
  },
  {
    icon: ArchiveRestore,
    title: 'Moving to a new phone',
    text: 'Export a backup in Settings, and import it on the new phone. Deleting the app deletes its data, so export first.',
  },
  {
    icon: Share,
    title: 'Files and the clipboard',
    text: 'An exported file goes only where you send it. It isn’t encrypted, so anyone who has it can read it. Units reads the clipboard only when you paste.',
  },
];
