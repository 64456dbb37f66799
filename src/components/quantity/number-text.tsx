import type { ReactNode } from 'react';
import { Text as NativeText, type TextStyle } from 'react-native';

type NumberTextProps = { numberText: string; fractionStyle: TextStyle };

/** Content for a `Text`. The fraction of a mixed number is smaller, so that 7 3/8 is not 73/8. */
export function NumberText({ numberText, fractionStyle }: NumberTextProps): ReactNode {
  const fractionIndex = numberText.search(/ \d+\//);
  if (fractionIndex === -1) {
    return numberText;
  }
  return (
    <>
      {numberText.slice(0, fractionIndex)}
      <NativeText style={fractionStyle}>{numberText.slice(fractionIndex)}</NativeText>
    </>
  );
}
