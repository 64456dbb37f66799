import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { ToastHost } from '@/components/toast/toast-host';

/** Wraps the content of every route. */
export function RouteLayout({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <>
      {children}
      {isFocused && <ToastHost />}
    </>
  );
}
