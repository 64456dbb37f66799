import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/themes';

import { Text } from '../text';

type CardLabelProps = {
  children: string;
  color: ColorName;
  /** Keeps the label clear of the illustration or button in the card's corner. */
  maxWidth: number;
};

export function CardLabel({ children, color, maxWidth }: CardLabelProps): ReactElement {
  return (
    <Text variant="label" color={color} numberOfLines={2} style={{ maxWidth }}>
      {children}
    </Text>
  );
}
