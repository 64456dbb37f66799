import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { getTintColor } from '@/theme/get-tint-color';
import { MIN_TOUCH_SIZE, PILL_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import type { Suggestion } from './suggestions';

type SuggestionChipsProps = {
  title: string;
  suggestions: readonly Suggestion[];
  onChangeQuery: (query: string) => void;
};

export function SuggestionChips({
  title,
  suggestions,
  onChangeQuery,
}: SuggestionChipsProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      <View style={styles.chips}>
        {suggestions.map(({ label, query, color }) => (
          <Touchable
            key={label}
            aria-label={label}
            onPress={() => onChangeQuery(query)}
            style={styles.target}
          >
            <View style={[styles.chip, { backgroundColor: getTintColor(theme, color) }]}>
              <Text variant="control" color={color}>
                {label}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const CHIP_HEIGHT = 36;
const TARGET_PADDING = (MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2;

const styles = StyleSheet.create({
  section: { paddingTop: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -TARGET_PADDING },
  target: { maxWidth: '100%', paddingVertical: TARGET_PADDING },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: PILL_RADIUS,
  },
});
