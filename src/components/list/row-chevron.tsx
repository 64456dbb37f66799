import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Icon } from '../icon';

/** Marks a row that opens another screen or step. */
export function RowChevron(): ReactElement {
  return <Icon icon={ChevronRight} size={18} color="textMuted" />;
}
