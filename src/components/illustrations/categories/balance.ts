import type { Drawing } from '../drawing';
import { buildCirclePath } from '../shape-paths';

export const BALANCE: Drawing = [
  { paint: 'outline', path: 'M32 52V7M12 19l40-5M12 19L4 39M12 19l8 20M52 14l-8 20M52 14l8 20' },
  { paint: 'tintShape', path: 'M3 39h18a9 7 0 0 1-18 0zM43 34h18a9 7 0 0 1-18 0z' },
  { paint: 'accentShape', path: 'M22 57h20l-3-5H25z' + buildCirclePath(32, 16.5, 4) },
];
