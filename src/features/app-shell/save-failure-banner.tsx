import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { announceMessage } from '@/components/announce-message';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast/show-toast';
import { useIsShortWindow } from '@/components/use-window-layout';
import { flushPendingWrites } from '@/store/flush-pending-writes';
import { useAppDispatch } from '@/store/store-hooks';
import { getTintColor } from '@/theme/get-tint-color';
import { SCREEN_MARGIN } from '@/theme/metrics';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';
import { useTheme } from '@/theme/use-theme';

const TITLE = 'Changes not saved';
const ADVICE = 'Free up some space.';
const MESSAGE = `${TITLE}. ${ADVICE}`;

type SaveFailureBannerProps = {
  topInset: number;
  /** Every route in the stack has a banner. Only the focused one announces itself. */
  isFocused: boolean;
};

export function SaveFailureBanner({ topInset, isFocused }: SaveFailureBannerProps): ReactElement {
  const theme = useTheme();
  const isShortWindow = useIsShortWindow();
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (isFocused) {
      announceMessage(MESSAGE);
    }
  }, [isFocused]);

  async function retrySave(): Promise<void> {
    const isSaved = await dispatch(flushPendingWrites());
    showToast({ message: isSaved ? 'Changes saved' : 'Still can’t save', isError: !isSaved });
  }

  const bannerStyle = [
    styles.banner,
    { paddingTop: topInset, backgroundColor: getTintColor(theme, 'danger') },
  ];

  // A keypad leaves room for one line only. The write is retried without the button too.
  if (isShortWindow) {
    return (
      <View
        accessible
        role="alert"
        aria-label={MESSAGE}
        style={[bannerStyle, styles.compactBanner]}
      >
        <Icon icon={TriangleAlert} size={14} color="danger" />
        <Text variant="caption" color="danger" allowFontScaling={false}>
          {MESSAGE}
        </Text>
      </View>
    );
  }

  return (
    <View style={bannerStyle}>
      <Icon icon={TriangleAlert} color="danger" />
      <View accessible role="alert" aria-label={MESSAGE} style={styles.texts}>
        <Text variant="control" color="danger" maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}>
          {TITLE}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}>
          {ADVICE}
        </Text>
      </View>
      <Button variant="danger" label="Retry" onPress={retrySave} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SCREEN_MARGIN / 2,
  },
  compactBanner: { justifyContent: 'center', gap: 6 },
  texts: { flex: 1, paddingVertical: 5 },
});
