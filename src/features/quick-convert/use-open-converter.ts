import { Keyboard } from 'react-native';

import { useScreenNavigation } from '@/hooks/use-screen-navigation';

/** Returns a function that opens a converter with no card. */
export function useOpenConverter(): (params: Record<string, string>) => void {
  const { openScreen } = useScreenNavigation();
  return (params) => {
    // The system keyboard would cover the converter's keypad.
    Keyboard.dismiss();
    openScreen({ pathname: '/converter', params });
  };
}
