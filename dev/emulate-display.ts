import { createContext, createElement, use, type ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

type ForwardRefComponent = { render: (props: TextProps, ref: unknown) => ReactNode };

/** Nested text inherits `allowFontScaling` on a phone. */
const FontScalingContext = createContext(true);

/** Makes `useWindowDimensions` report `fontScale` and the app's area in place of the browser's. */
export function emulateWindowDimensions(fontScale: number): void {
  const rootElement = document.getElementById('root') ?? document.body;

  // react-native-web rejects Dimensions.set, and passes this same object to later listeners.
  function updateDimensions(): void {
    const { clientWidth: width, clientHeight: height } = rootElement;
    Object.assign(Dimensions.get('window'), { width, height, fontScale });
  }

  updateDimensions();
  Dimensions.addEventListener('change', updateDimensions);
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) {
    return props;
  }
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Scales text as a phone does. react-native-web has no text scale and drops the related props. */
export function emulateFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const renderUnscaled = component.render;
    component.render = function ScaledText(props, ref) {
      const allowFontScaling = props.allowFontScaling ?? use(FontScalingContext);
      const element = renderUnscaled(
        scaleTextProps({ ...props, allowFontScaling }, fontScale),
        ref,
      );
      return createElement(FontScalingContext, { value: allowFontScaling }, element);
    };
  }
}
