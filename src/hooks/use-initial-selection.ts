import { useState } from 'react';

import type { RootState } from '@/store/create-store';
import { useAppStore } from '@/store/store-hooks';

/** The result of `selector` on mounting, for a sheet that must not change while it slides away. */
export function useInitialSelection<Selection>(
  selector: (state: RootState) => Selection,
): Selection {
  const store = useAppStore();
  const [selection] = useState(() => selector(store.getState()));
  return selection;
}
