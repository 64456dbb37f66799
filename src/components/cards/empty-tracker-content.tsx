import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CardSize } from '@/domain/dashboards/card';
import type { Tracker } from '@/domain/trackers/tracker';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';

import { TrackerIllustration } from '../illustrations/tracker-illustration';
import { Text } from '../text';

type EmptyTrackerContentProps = { size: CardSize; tracker: Tracker };

const ILLUSTRATION_SIZES: Record<CardSize, number> = { small: 52, wide: 68, large: 116 };

export function EmptyTrackerContent({ size, tracker }: EmptyTrackerContentProps): ReactElement {
  const textProps = {
    maxFontSizeMultiplier: MAX_FIXED_LAYOUT_FONT_SCALE,
    style: size === 'large' && styles.centeredText,
  };
  return (
    <View style={[styles.content, styles[size]]}>
      <TrackerIllustration
        trackerType={tracker.type}
        color={tracker.color}
        size={ILLUSTRATION_SIZES[size]}
      />
      <View style={styles.texts}>
        <Text variant={size === 'small' ? 'control' : 'heading'} {...textProps}>
          No readings yet
        </Text>
        {size !== 'small' && (
          <Text variant="caption" color="textMuted" {...textProps}>
            Tap + to add your first
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  small: { justifyContent: 'flex-end', gap: 6, paddingBottom: 2 },
  wide: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  large: { alignItems: 'center', justifyContent: 'center', gap: 12, paddingBottom: 16 },
  texts: { flexShrink: 1 },
  centeredText: { textAlign: 'center' },
});
