import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { normalizeFieldTexts } from '@/domain/keypad/normalize-field-texts';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { getMinimumDisplayValue } from '@/domain/trackers/tracker-unit';
import { formatFieldTexts, getSpokenText } from '@/domain/units/formatted-quantity';
import { CARD_PADDING } from '@/theme/metrics';

import { ErrorText } from '../error-text';
import { FractionChoices } from '../keypad/fraction-choices';
import { FittedText } from '../quantity/fitted-text';
import { QuantityFields } from '../quantity/quantity-fields';
import { Ruler } from '../ruler/ruler';
import { Surface, SURFACE_BORDER_WIDTH } from '../surface';
import { Text } from '../text';
import { useContentWidth, useIsShortWindow } from '../use-window-layout';
import type { ValueInput } from './use-value-input';

type ValuePanelProps = {
  input: ValueInput;
  display: TrackerDisplay;
  /** Shown below the value unless it has an error. */
  caption: string;
  /** Smaller, and with no caption. */
  isCompact?: boolean;
  isRulerVisible?: boolean;
  onFocus?: () => void;
};

/** The value's fields and ruler. It grows to fill the height that its siblings leave. */
export function ValuePanel({
  input,
  display,
  caption,
  isCompact = false,
  isRulerVisible = true,
  onFocus,
}: ValuePanelProps): ReactElement {
  const { tracker, formatOptions } = display;
  const { unit, keypadState, errorMessage } = input;
  const width = useContentWidth() - 2 * SURFACE_BORDER_WIDTH;
  const isShortWindow = useIsShortWindow();
  const fieldTexts = normalizeFieldTexts(keypadState.fieldTexts, unit);
  return (
    <Surface style={styles.panel}>
      <View style={[styles.value, isCompact && styles.compactValue]}>
        {!isShortWindow && (
          <Text variant="label" color={tracker.color} numberOfLines={1} style={styles.caption}>
            {tracker.name}
          </Text>
        )}
        <Animated.View style={input.shakeStyle}>
          <QuantityFields
            unit={unit}
            keypadState={keypadState}
            separators={formatOptions}
            color={tracker.color}
            fontSize={isCompact ? 38 : 56}
            maxWidth={width - CARD_PADDING}
            onFocusField={(fieldIndex) => {
              input.setFocusedField(fieldIndex);
              onFocus?.();
            }}
          />
        </Animated.View>
        {errorMessage !== null && <ErrorText message={errorMessage} style={styles.caption} />}
        {errorMessage === null && !isCompact && (
          <FittedText text={caption} variant="caption" maxWidth={width - CARD_PADDING} />
        )}
      </View>
      {isRulerVisible && keypadState.isChoosingFraction && (
        <FractionChoices onPressKey={input.pressKey} />
      )}
      {isRulerVisible && !keypadState.isChoosingFraction && (
        <Ruler
          label="Value ruler"
          value={input.value}
          spokenValue={getSpokenText(formatFieldTexts(fieldTexts, unit, formatOptions))}
          minimumValue={getMinimumDisplayValue(tracker)}
          unit={unit}
          separators={formatOptions}
          width={width}
          onStep={input.setRulerValue}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  value: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 10,
  },
  compactValue: { gap: 1, paddingVertical: 4 },
  caption: { paddingHorizontal: 8, textAlign: 'center' },
});
