import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useIsShortWindow } from './use-window-layout';

type EmptyStateProps = {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
};

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.container}>
      {illustration}
      <Text role="heading" variant={isShortWindow ? 'title' : 'largeTitle'} style={styles.text}>
        {title}
      </Text>
      <Text color="textMuted" style={styles.text}>
        {message}
      </Text>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
  text: { maxWidth: 310, textAlign: 'center' },
  actions: { minWidth: 220, maxWidth: '100%', gap: 6, marginTop: 12 },
});
