import { useRef, useState } from 'react';

import { useStableCallback } from '@/components/use-stable-callback';
import type { Conversion, ConversionSide } from '@/domain/converter/conversion';
import {
  applyConverterKey,
  createConverterState,
  focusConverterField,
  type ConverterState,
} from '@/domain/converter/converter-state';
import type { KeypadKey } from '@/domain/keypad/keypad-state';
import { useHaptics } from '@/hooks/use-haptics';
import { useNumberFormat } from '@/hooks/use-number-format';

type ConverterOptions = {
  initialConversion: Conversion;
  onChange?: (conversion: Conversion) => void;
  onRejectKey: () => void;
};

/** Every function has a stable identity. */
type Converter = {
  state: ConverterState;
  pressKey: (key: KeypadKey) => void;
  focusField: (fieldIndex: number) => void;
  /** Selects the value of `activeSide`, which by default stays the same side. */
  setConversion: (conversion: Conversion, activeSide?: ConversionSide) => void;
};

export function useConverter({
  initialConversion,
  onChange,
  onRejectKey,
}: ConverterOptions): Converter {
  const formatOptions = useNumberFormat();
  const playHaptic = useHaptics();
  const [state, setState] = useState(() =>
    createConverterState(initialConversion, 'from', formatOptions),
  );
  // Two keys can arrive before one render, and the second has to see the first.
  const latestState = useRef(state);

  function commitState(nextState: ConverterState): void {
    if (nextState.conversion !== latestState.current.conversion) {
      onChange?.(nextState.conversion);
    }
    latestState.current = nextState;
    setState(nextState);
  }

  const pressKey = useStableCallback((key: KeypadKey) => {
    const nextState = applyConverterKey(latestState.current, key);
    if (nextState === null) {
      playHaptic('error');
      onRejectKey();
      return;
    }
    playHaptic('key-press');
    commitState(nextState);
  });

  const focusField = useStableCallback((fieldIndex: number) => {
    commitState(focusConverterField(latestState.current, fieldIndex));
  });

  const setConversion = useStableCallback(
    (conversion: Conversion, activeSide: ConversionSide = state.activeSide) => {
      commitState(createConverterState(conversion, activeSide, formatOptions));
    },
  );

  return { state, pressKey, focusField, setConversion };
}
