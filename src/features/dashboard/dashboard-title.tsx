import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { DASHBOARD_SYMBOL_ICONS } from '@/components/dashboard-symbol-icons';
import { Icon } from '@/components/icon';
import { estimateWidthInEm } from '@/components/quantity/estimate-text-width';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { Dashboard } from '@/domain/dashboards/dashboard';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { MAX_FIXED_LAYOUT_FONT_SCALE, TEXT_STYLES } from '@/theme/text-styles';

type DashboardTitleProps = {
  dashboard: Dashboard;
  maxWidth: number;
  /** Opens the switcher. Without it the title is plain text. */
  onPress?: () => void;
};

const SYMBOL_SIZE = 26;
const CHEVRON_SIZE = 18;
const GAP = 7;
const MIN_FONT_SIZE = 18;
const LINE_HEIGHT_RATIO = 1.22;

/** The name shrinks to fit one line, and takes two once it reaches `MIN_FONT_SIZE`. */
export function DashboardTitle({
  dashboard,
  maxWidth,
  onPress,
}: DashboardTitleProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FIXED_LAYOUT_FONT_SCALE);
  const nameWidth = maxWidth - SYMBOL_SIZE - CHEVRON_SIZE - 2 * GAP;
  const fontSize = clamp(
    nameWidth / estimateWidthInEm(dashboard.name, 0),
    MIN_FONT_SIZE * fontScale,
    TEXT_STYLES.largeTitle.fontSize,
  );
  const content = (
    <>
      <Icon icon={DASHBOARD_SYMBOL_ICONS[dashboard.symbol]} size={SYMBOL_SIZE} color="accent" />
      <Text
        role="heading"
        variant="title"
        numberOfLines={2}
        allowFontScaling={false}
        style={[
          styles.name,
          { maxWidth: nameWidth, fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO },
        ]}
      >
        {dashboard.name}
      </Text>
    </>
  );
  if (onPress === undefined) {
    return <View style={styles.title}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={`${dashboard.name}, switch dashboard`}
      onPress={onPress}
      style={styles.title}
    >
      {content}
      <Icon icon={ChevronDown} size={CHEVRON_SIZE} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: MIN_TOUCH_SIZE,
  },
  name: { flexShrink: 1 },
});
