import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { KeypadState } from '@/domain/keypad/keypad-state';
import type { Separators } from '@/domain/numbers/format-options';
import { localizeNumberText } from '@/domain/numbers/localize-number-text';
import { APPROXIMATION_SIGN } from '@/domain/units/formatted-quantity';
import { getUnitFields, type DisplayUnit } from '@/domain/units/unit-definition';
import { getTintColor } from '@/theme/get-tint-color';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import type { ColorName } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

import { Touchable } from '../touchable';
import { NumberText } from './number-text';
import { getQuantityTypography } from './quantity-typography';

type QuantityFieldsProps = {
  unit: DisplayUnit;
  keypadState: KeypadState;
  separators: Separators;
  color: ColorName;
  fontSize: number;
  maxWidth: number;
  onFocusField: (fieldIndex: number) => void;
  isApproximate?: boolean;
};

const FIELD_PADDING = 8;
const FIELD_GAP = 8;
const SYMBOL_GAP = 6;
/** What a field takes beside its text, with a reserve for a short number's minimum width. */
const FIELD_OVERHEAD = 2 * FIELD_PADDING + SYMBOL_GAP + FIELD_GAP;

/** The value that the keypad edits, with one tappable field for each field of `unit`. */
export function QuantityFields({
  unit,
  keypadState,
  separators,
  color,
  fontSize,
  maxWidth,
  onFocusField,
  isApproximate = false,
}: QuantityFieldsProps): ReactElement {
  const theme = useTheme();
  const { colors } = theme;
  const { fontScale } = useWindowDimensions();
  const parts = getUnitFields(unit).map((field, fieldIndex) => {
    const fieldText = keypadState.fieldTexts[fieldIndex] ?? '';
    return {
      name: field.name,
      displaySymbol: field.symbol,
      numberText: localizeNumberText(fieldText || '0', separators),
      isEmpty: fieldText === '',
      isFocused: fieldIndex === keypadState.focusedFieldIndex,
    };
  });
  const { numberStyle, fractionStyle, symbolStyle } = getQuantityTypography({
    parts,
    isApproximate,
    fontSize,
    fontScale,
    maxWidth: maxWidth - parts.length * FIELD_OVERHEAD,
  });
  const mutedSymbolStyle = [symbolStyle, { color: colors.textMuted }];
  const focusedStyle = { backgroundColor: getTintColor(theme, color), borderColor: colors[color] };

  return (
    <View style={styles.row}>
      {isApproximate && (
        <NativeText allowFontScaling={false} style={mutedSymbolStyle}>
          {APPROXIMATION_SIGN}
        </NativeText>
      )}
      {parts.map((part, fieldIndex) => (
        <Touchable
          key={fieldIndex}
          aria-label={`${part.name || 'Value'} field`}
          aria-valuetext={part.numberText}
          aria-selected={part.isFocused}
          onPress={() => onFocusField(fieldIndex)}
          style={styles.field}
        >
          <View
            style={[
              styles.numberBox,
              part.isFocused ? focusedStyle : { borderColor: colors.border },
            ]}
          >
            <NativeText
              allowFontScaling={false}
              style={[numberStyle, { color: part.isEmpty ? colors.textMuted : colors.text }]}
            >
              <NumberText numberText={part.numberText} fractionStyle={fractionStyle} />
            </NativeText>
          </View>
          <NativeText allowFontScaling={false} style={mutedSymbolStyle}>
            {part.displaySymbol}
          </NativeText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: FIELD_GAP },
  field: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SYMBOL_GAP,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  numberBox: {
    paddingHorizontal: FIELD_PADDING,
    borderBottomWidth: 2,
    borderTopLeftRadius: 10,
    borderTopRightRadius: 10,
  },
});
