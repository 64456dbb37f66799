import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from '../icon';
import { ListRow } from './list-row';
import { RowChevron } from './row-chevron';

type ActionRowProps = {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  /** A "link" opens another screen. */
  variant?: 'action' | 'link' | 'danger';
  onPress: () => void;
};

export function ActionRow({
  icon,
  title,
  subtitle,
  variant = 'action',
  onPress,
}: ActionRowProps): ReactElement {
  const isDanger = variant === 'danger';
  return (
    <ListRow
      aria-label={title}
      accessibilityHint={subtitle}
      title={title}
      titleColor={isDanger ? 'danger' : 'text'}
      subtitle={subtitle}
      leading={<Icon icon={icon} color={isDanger ? 'danger' : 'accent'} />}
      trailing={variant === 'link' && <RowChevron />}
      onPress={onPress}
    />
  );
}
