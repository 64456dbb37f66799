import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/screen/action-bar';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/components/use-announcement';
import { useIsShortWindow } from '@/components/use-window-layout';

type QuestionLayoutProps = {
  title: string;
  message: string;
  children: ReactNode;
  action?: ReactElement;
};

export function QuestionLayout({
  title,
  message,
  children,
  action,
}: QuestionLayoutProps): ReactElement {
  const isShortWindow = useIsShortWindow();

  useAnnouncement(title);

  return (
    <>
      <ScreenScrollView hasActionBar={action !== undefined}>
        <View style={[styles.heading, !isShortWindow && styles.spacedHeading]}>
          <Text role="heading" variant={isShortWindow ? 'heading' : 'largeTitle'}>
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </View>
        {children}
      </ScreenScrollView>
      {action && <ActionBar>{action}</ActionBar>}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4, marginHorizontal: 2 },
  spacedHeading: { marginTop: 16 },
});
