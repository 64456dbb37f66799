import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrassSurface } from '@/components/brass-surface';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { PILL_RADIUS } from '@/theme/metrics';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';
import { useTheme } from '@/theme/use-theme';

type ResultButtonProps = {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
};

/** Narrower than `Button`, so that three fit in a card on a 320-point screen. */
export function ResultButton({
  label,
  icon,
  onPress,
  isPrimary = false,
  isDisabled = false,
}: ResultButtonProps): ReactElement {
  const { colors } = useTheme();
  const color = isPrimary ? 'onAccent' : 'text';
  const content = (
    <>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="control" color={color} maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}>
        {label}
      </Text>
    </>
  );
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      {isPrimary ? (
        <BrassSurface contentStyle={styles.content}>{content}</BrassSurface>
      ) : (
        <View
          style={[
            styles.outline,
            { borderColor: colors.border, backgroundColor: colors.background },
          ]}
        >
          <View style={styles.content}>{content}</View>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, paddingVertical: 2 },
  outline: { borderWidth: 1, borderRadius: PILL_RADIUS },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: 38,
    paddingHorizontal: 7,
  },
});
