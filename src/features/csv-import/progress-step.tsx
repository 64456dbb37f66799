import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { FileIllustration } from '@/components/illustrations/file-illustration';
import { Text } from '@/components/text';
import { ANIMATION_DURATION_MS, SCREEN_MARGIN } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

/** The delay keeps the indicator from flashing for a file that is read at once. */
const ENTERING_ANIMATION = FadeIn.delay(100).duration(ANIMATION_DURATION_MS);

/** The native indicator keeps turning while parsing blocks the JavaScript thread. */
export function ProgressStep({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      entering={ENTERING_ANIMATION}
      style={styles.step}
    >
      <FileIllustration width={200} />
      <Text variant="title" style={styles.label}>
        {label}
      </Text>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  step: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    padding: SCREEN_MARGIN,
    paddingBottom: 64,
  },
  label: { textAlign: 'center' },
});
