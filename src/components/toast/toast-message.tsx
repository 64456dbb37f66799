import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '@/theme/metrics';
import { DARK_THEME, LIGHT_THEME } from '@/theme/themes';
import { ThemeContext, useTheme } from '@/theme/use-theme';

import { Button } from '../button';
import { Icon } from '../icon';
import { Text } from '../text';
import { runToastAction, type ToastContent } from './show-toast';

type ToastMessageProps = { content: ToastContent; isVisible: boolean };

export function ToastMessage({ content, isVisible }: ToastMessageProps): ReactElement {
  const { message, isError, action } = content;
  const theme = useTheme();
  const inverseTheme = theme.colorScheme === 'light' ? DARK_THEME : LIGHT_THEME;
  return (
    <ThemeContext value={inverseTheme}>
      <View
        aria-hidden={!isVisible}
        style={[
          styles.toast,
          action && styles.toastWithAction,
          !(isVisible && action) && styles.nonInteractive,
          { backgroundColor: inverseTheme.colors.surface, boxShadow: theme.shadows.floating },
        ]}
      >
        <Icon
          icon={isError ? CircleAlert : Check}
          size={18}
          color={isError ? 'danger' : 'accent'}
        />
        <Text variant="bodyMedium" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            variant="text"
            label={action.label}
            onPress={runToastAction}
            style={styles.action}
          />
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: SCREEN_MARGIN,
    paddingLeft: 16,
    paddingRight: 20,
    borderRadius: 24,
  },
  toastWithAction: { alignSelf: 'stretch', minHeight: 50, paddingRight: 10 },
  nonInteractive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: 11 },
  action: { marginLeft: 'auto' },
});
