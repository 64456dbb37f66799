import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list/list-row';
import { Text } from '@/components/text';

type LinkRowProps = {
  title: string;
  subtitle?: string;
  /** The current choice, shown before the chevron. */
  value?: string;
  leading?: ReactNode;
  onPress: () => void;
};

/** A row that leads to another step or to a picker. */
export function LinkRow({ title, subtitle, value, leading, onPress }: LinkRowProps): ReactElement {
  return (
    <ListRow
      aria-label={[title, subtitle, value].filter((text) => text !== undefined).join(', ')}
      title={title}
      subtitle={subtitle}
      leading={leading}
      onPress={onPress}
      trailing={
        <>
          {value !== undefined && (
            <Text color="textMuted" numberOfLines={2} style={styles.value}>
              {value}
            </Text>
          )}
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '55%', marginVertical: 6, marginRight: -6, textAlign: 'right' },
});
