import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';

import { Surface } from '@/components/surface';
import { useStableCallback } from '@/components/use-stable-callback';
import type { Conversion, ConversionSide } from '@/domain/converter/conversion';
import type { ConverterState } from '@/domain/converter/converter-state';
import { swapUnits } from '@/domain/converter/edit-conversion';
import { useHaptics } from '@/hooks/use-haptics';
import { CARD_PADDING } from '@/theme/metrics';

import { ConverterSide } from './converter-side';
import { SwapButton } from './swap-button';
import { useConverterLayout } from './use-converter-layout';
import { useSwapAnimation } from './use-swap-animation';

type ConverterPanelProps = {
  state: ConverterState;
  /** Inside the border. */
  innerWidth: number;
  shakeStyle: AnimatedStyle<ViewStyle>;
  onSetConversion: (conversion: Conversion, activeSide: ConversionSide) => void;
  onChooseUnit: (side: ConversionSide) => void;
  onFocusField: (fieldIndex: number) => void;
  /** The strip along the bottom edge. */
  children: ReactNode;
};

export function ConverterPanel({
  state,
  innerWidth,
  shakeStyle,
  onSetConversion,
  onChooseUnit,
  onFocusField,
  children,
}: ConverterPanelProps): ReactElement {
  const { valueFontSize, panelPadding, swapDiameter } = useConverterLayout();
  const { buttonStyle, fromSideStyle, toSideStyle, startSwapAnimation } = useSwapAnimation();
  const playHaptic = useHaptics();

  const handleSwap = useStableCallback(() => {
    playHaptic('key-press');
    startSwapAnimation();
    onSetConversion(swapUnits(state.conversion), 'from');
  });

  const sideProps = {
    state,
    fontSize: valueFontSize,
    maxWidth: innerWidth - 2 * CARD_PADDING,
    onChooseUnit,
    onFocusField,
    onActivate: (side: ConversionSide) => onSetConversion(state.conversion, side),
  };
  return (
    <Surface style={styles.fill}>
      <Animated.View
        testID="converter-values"
        style={[styles.sides, { paddingVertical: panelPadding }, shakeStyle]}
      >
        <Animated.View style={[styles.side, fromSideStyle]}>
          <ConverterSide {...sideProps} side="from" />
        </Animated.View>
        <SwapButton diameter={swapDiameter} rotationStyle={buttonStyle} onPress={handleSwap} />
        <Animated.View style={[styles.side, toSideStyle]}>
          <ConverterSide {...sideProps} side="to" />
        </Animated.View>
      </Animated.View>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sides: { flex: 1, paddingHorizontal: CARD_PADDING },
  side: { flex: 1, justifyContent: 'space-around' },
});
