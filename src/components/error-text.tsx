import type { ReactElement } from 'react';
import { type StyleProp, type TextStyle } from 'react-native';

import type { TextVariant } from '@/theme/text-styles';

import { Text } from './text';
import { useAnnouncement } from './use-announcement';

type ErrorTextProps = { message: string; variant?: TextVariant; style?: StyleProp<TextStyle> };

/** Shows `message` and announces it to a screen reader. */
export function ErrorText({ message, variant = 'caption', style }: ErrorTextProps): ReactElement {
  useAnnouncement(message);

  return (
    <Text role="alert" variant={variant} color="danger" style={style}>
      {message}
    </Text>
  );
}
