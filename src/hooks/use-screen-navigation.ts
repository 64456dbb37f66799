import { router, useNavigation, type Href } from 'expo-router';
import { useMemo } from 'react';

type ScreenNavigation = {
  openScreen: (href: Href) => void;
  closeScreen: () => void;
  returnToDashboard: () => void;
};

/** Navigation that only the focused screen can start, so that a double tap acts once. */
export function useScreenNavigation(): ScreenNavigation {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openScreen(href) {
        if (navigation.isFocused()) {
          router.navigate(href);
        }
      },
      closeScreen() {
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      },
      returnToDashboard() {
        if (navigation.isFocused()) {
          router.dismissTo('/');
        }
      },
    }),
    [navigation],
  );
}
