import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/list/list-row';
import { RowChevron } from '@/components/list/row-chevron';
import { Text } from '@/components/text';
import { useIsLargeText } from '@/components/use-window-layout';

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
  const isValueBelow = useIsLargeText();
  return (
    <ListRow
      aria-label={[title, subtitle, value].filter((text) => text !== undefined).join(', ')}
      title={title}
      subtitle={isValueBelow ? (subtitle ?? value) : subtitle}
      leading={leading}
      onPress={onPress}
      trailing={
        <>
          {value !== undefined && !isValueBelow && (
            <Text color="textMuted" numberOfLines={2} style={styles.value}>
              {value}
            </Text>
          )}
          <RowChevron />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '55%', marginVertical: 6, marginRight: -6, textAlign: 'right' },
});
