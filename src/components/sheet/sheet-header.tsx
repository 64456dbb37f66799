import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PILL_RADIUS, SCREEN_MARGIN } from '@/theme/metrics';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';
import { useTheme } from '@/theme/use-theme';

import { IconButton } from '../icon-button';
import { Text } from '../text';
import { useIsShortWindow } from '../use-window-layout';

export type SheetHeaderProps = {
  title: string;
  onClose: () => void;
  /** Shows a Back button, for a sheet with steps. */
  onBack?: () => void;
  /** A control beside the Close button. */
  headerAction?: ReactNode;
};

export function SheetHeader({
  title,
  onClose,
  onBack,
  headerAction,
  hasGrabber,
}: SheetHeaderProps & { hasGrabber: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.header, useIsShortWindow() && styles.shortHeader]}>
      {hasGrabber && <View style={[styles.grabber, { backgroundColor: colors.border }]} />}
      <View style={styles.row}>
        {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {headerAction}
        <IconButton icon={X} label="Close" onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 7, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 10 },
  shortHeader: { gap: 0, paddingTop: 5, paddingBottom: 4 },
  grabber: { alignSelf: 'center', width: 38, height: 5, borderRadius: PILL_RADIUS },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
