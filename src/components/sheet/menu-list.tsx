import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from '../icon';
import { ListRow } from '../list/list-row';
import { ListSection } from '../list/list-section';
import type { CloseSheet } from './use-sheet-animation';

export type MenuItem = {
  label: string;
  icon: LucideIcon;
  onSelect: () => void;
  isDestructive?: boolean;
};

type MenuListProps = { items: readonly MenuItem[]; closeSheet: CloseSheet };

/** The actions of a menu in a `BottomSheet`. Each runs once the sheet has closed. */
export function MenuList({ items, closeSheet }: MenuListProps): ReactElement {
  return (
    <ListSection>
      {items.map(({ label, icon, onSelect, isDestructive }) => (
        <ListRow
          key={label}
          title={label}
          titleColor={isDestructive ? 'danger' : 'text'}
          leading={<Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
          onPress={() => closeSheet(onSelect)}
        />
      ))}
    </ListSection>
  );
}
