import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FractionChoices } from '@/components/keypad/fraction-choices';
import { Keypad } from '@/components/keypad/keypad';
import { useShake } from '@/components/keypad/use-shake';
import { ConversionRuler } from '@/components/ruler/conversion-ruler';
import { Screen } from '@/components/screen/screen';
import { SURFACE_BORDER_WIDTH } from '@/components/surface';
import { useStableCallback } from '@/components/use-stable-callback';
import { useBottomInset, useContentWidth } from '@/components/use-window-layout';
import type { Conversion } from '@/domain/converter/conversion';
import { getActiveUnit } from '@/domain/converter/converter-state';
import { formatInUnit } from '@/domain/converter/format-conversion';
import { canEnterFraction } from '@/domain/keypad/keypad-state';
import { getSpokenText } from '@/domain/units/formatted-quantity';
import { useDelayedAnnouncement } from '@/hooks/use-delayed-announcement';
import { useHaptics } from '@/hooks/use-haptics';
import { useNumberFormat } from '@/hooks/use-number-format';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { ConverterHeader } from './converter-header';
import { ConverterPanel } from './converter-panel';
import { ConverterPicker, type PickerTarget } from './converter-picker';
import { useConverter } from './use-converter';
import { useConverterLayout } from './use-converter-layout';
import { usePaste } from './use-paste';

type ConverterProps = {
  title?: string;
  initialConversion: Conversion;
  onChange?: (conversion: Conversion) => void;
  onRulerRelease?: () => void;
  onAddCard?: (conversion: Conversion) => void;
};

export function Converter({
  title = '',
  initialConversion,
  onChange,
  onRulerRelease,
  onAddCard,
}: ConverterProps): ReactElement {
  const formatOptions = useNumberFormat();
  const playHaptic = useHaptics();
  const { closeScreen } = useScreenNavigation();
  const bottomInset = useBottomInset();
  const innerWidth = useContentWidth() - 2 * SURFACE_BORDER_WIDTH;
  const { keyHeight, sectionGap } = useConverterLayout();
  const { shakeStyle, startShake } = useShake();
  const { state, pressKey, focusField, setConversion } = useConverter({
    initialConversion,
    onChange,
    onRejectKey: startShake,
  });
  const pasteQuantity = usePaste(state, setConversion);
  const [pickerTarget, setPickerTarget] = useState<PickerTarget | null>(null);
  const chooseIngredient = useCallback(() => setPickerTarget('ingredient'), []);
  const { conversion, activeSide, keypad } = state;
  const activeUnit = getActiveUnit(state);
  const handleAddCard = useStableCallback(() => onAddCard?.(conversion));
  const resultUnitId = activeSide === 'from' ? conversion.toUnitId : conversion.fromUnitId;
  const spokenValue = getSpokenText(formatInUnit(conversion, activeUnit.id, formatOptions));
  const spokenResult = getSpokenText(formatInUnit(conversion, resultUnitId, formatOptions));
  useDelayedAnnouncement(`${spokenValue} is ${spokenResult}`);

  function handleRulerStep(nextConversion: Conversion): void {
    playHaptic('tick');
    setConversion(nextConversion);
  }

  return (
    <Screen onEscape={closeScreen}>
      <ConverterHeader
        title={title}
        categoryId={conversion.categoryId}
        ingredientId={conversion.ingredientId}
        onChooseIngredient={chooseIngredient}
        onPaste={pasteQuantity}
        onAddCard={onAddCard && handleAddCard}
      />
      <View style={[styles.body, { gap: sectionGap, paddingBottom: bottomInset }]}>
        <ConverterPanel
          state={state}
          innerWidth={innerWidth}
          shakeStyle={shakeStyle}
          onSetConversion={setConversion}
          onChooseUnit={setPickerTarget}
          onFocusField={focusField}
        >
          {keypad.isChoosingFraction ? (
            <FractionChoices onPressKey={pressKey} />
          ) : (
            <ConversionRuler
              conversion={conversion}
              side={activeSide}
              spokenValue={spokenValue}
              separators={formatOptions}
              width={innerWidth}
              onStep={handleRulerStep}
              onRelease={onRulerRelease}
            />
          )}
        </ConverterPanel>
        <Keypad
          keyHeight={keyHeight}
          decimalSeparator={formatOptions.decimalSeparator}
          canEnterFraction={canEnterFraction(keypad, activeUnit)}
          hasNextField={activeUnit.compoundFields !== undefined}
          onPressKey={pressKey}
        />
      </View>
      {pickerTarget !== null && (
        <ConverterPicker
          target={pickerTarget}
          state={state}
          onChange={setConversion}
          onClose={() => setPickerTarget(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: SCREEN_MARGIN },
});
