import { Keyboard } from 'react-native';

import type { Conversion } from '@/domain/converter/conversion';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

/** Returns a function that opens a converter with no card. */
export function useOpenConverter(): (conversion: Conversion) => void {
  const { openScreen } = useScreenNavigation();
  return (conversion) => {
    // The system keyboard would cover the converter's keypad.
    Keyboard.dismiss();
    openScreen({ pathname: '/converter', params: { conversion: JSON.stringify(conversion) } });
  };
}
