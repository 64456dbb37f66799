import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorText } from '@/components/error-text';
import { QuantityFields } from '@/components/quantity/quantity-fields';
import { QuantityText } from '@/components/quantity/quantity-text';
import { LINE_HEIGHT_RATIO } from '@/components/quantity/quantity-typography';
import { showToast } from '@/components/toast/show-toast';
import { Touchable } from '@/components/touchable';
import { useStableCallback } from '@/components/use-stable-callback';
import {
  getSideUnitId,
  isConversionBelowAbsoluteZero,
  type ConversionSide,
} from '@/domain/converter/conversion';
import { isEditableQuantity, type ConverterState } from '@/domain/converter/converter-state';
import { formatInUnit } from '@/domain/converter/format-conversion';
import { getSpokenText, UNDEFINED_QUANTITY } from '@/domain/units/formatted-quantity';
import { getUnit } from '@/domain/units/units';
import { useCopyQuantity } from '@/hooks/use-copy-quantity';
import { useNumberFormat } from '@/hooks/use-number-format';

import { UnitRow } from './unit-row';

type ConverterSideProps = {
  state: ConverterState;
  side: ConversionSide;
  fontSize: number;
  maxWidth: number;
  onChooseUnit: (side: ConversionSide) => void;
  onActivate: (side: ConversionSide) => void;
  onFocusField: (fieldIndex: number) => void;
};

const ABSOLUTE_ZERO_MESSAGE = 'Below absolute zero';
/** Equal to the underline of a field, so that nothing moves when the other side is activated. */
const UNDERLINE_HEIGHT = 2;

export function ConverterSide({
  state,
  side,
  fontSize,
  maxWidth,
  onChooseUnit,
  onActivate,
  onFocusField,
}: ConverterSideProps): ReactElement {
  const { conversion, activeSide, keypad } = state;
  const formatOptions = useNumberFormat();
  const copyQuantity = useCopyQuantity();
  const unit = getUnit(getSideUnitId(conversion, side));
  const quantity = formatInUnit(conversion, unit.id, formatOptions);
  const hasValue = quantity !== UNDEFINED_QUANTITY;
  const hasError = !hasValue && isConversionBelowAbsoluteZero(conversion);
  const color = conversion.categoryId;
  const handleCopy = useStableCallback(async () => showToast(await copyQuantity(quantity)));

  return (
    <>
      <UnitRow
        side={side}
        unitName={unit.name}
        color={color}
        canCopy={hasValue}
        onChooseUnit={onChooseUnit}
        onCopy={handleCopy}
      />
      {side === activeSide && isEditableQuantity(quantity) ? (
        <QuantityFields
          unit={unit}
          keypadState={keypad}
          separators={formatOptions}
          color={color}
          fontSize={fontSize}
          maxWidth={maxWidth}
          isApproximate={quantity.isApproximate}
          onFocusField={onFocusField}
        />
      ) : (
        <Touchable
          aria-label={hasError ? ABSOLUTE_ZERO_MESSAGE : getSpokenText(quantity)}
          accessibilityHint="Makes this the value that you type"
          onPress={() => onActivate(side)}
          style={[
            styles.result,
            { minHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO) + UNDERLINE_HEIGHT },
          ]}
        >
          {hasError ? (
            <ErrorText message={ABSOLUTE_ZERO_MESSAGE} variant="title" />
          ) : (
            <QuantityText
              quantity={quantity}
              fontSize={fontSize}
              maxWidth={maxWidth}
              color={color}
            />
          )}
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  result: { justifyContent: 'center', paddingBottom: UNDERLINE_HEIGHT },
});
