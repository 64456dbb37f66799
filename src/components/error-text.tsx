import { useEffect, type ReactElement } from 'react';
import { type StyleProp, type TextStyle } from 'react-native';

import type { TextVariant } from '@/theme/text-styles';

import { announceMessage } from './announce-message';
import { Text } from './text';

type ErrorTextProps = { message: string; variant?: TextVariant; style?: StyleProp<TextStyle> };

/** Shows `message` and announces it to a screen reader. */
export function ErrorText({ message, variant = 'caption', style }: ErrorTextProps): ReactElement {
  useEffect(() => {
    announceMessage(message);
  }, [message]);

  return (
    <Text role="alert" variant={variant} color="danger" style={style}>
      {message}
    </Text>
  );
}
