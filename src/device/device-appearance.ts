import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { AppearanceService } from '@/services/services';

export const deviceAppearance: AppearanceService = {
  setColorScheme: (colorScheme) => {
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
  },
  setRootBackgroundColor: (color) => {
    setBackgroundColorAsync(color).catch((error: unknown) => {
      console.warn(`setBackgroundColorAsync failed for color ${color}`, error);
    });
  },
};
