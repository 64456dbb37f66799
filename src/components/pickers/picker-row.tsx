import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import {
  getDisplayText,
  getSpokenText,
  type FormattedQuantity,
} from '@/domain/units/formatted-quantity';
import type { ColorName } from '@/theme/themes';

import { Icon } from '../icon';
import { ListRow } from '../list/list-row';
import { QuantityText } from '../quantity/quantity-text';
import { Text } from '../text';
import { useContentWidth, useIsLargeText } from '../use-window-layout';

type PickerRowProps = {
  title: string;
  subtitle?: string;
  /** Shown at the end of the row or, in large text, below the title. */
  detail: FormattedQuantity | string;
  isSelected: boolean;
  selectedColor: ColorName;
  onPress: () => void;
};

const DETAIL_WIDTH_RATIO = 0.52;

export function PickerRow({
  title,
  subtitle,
  detail,
  isSelected,
  selectedColor,
  onPress,
}: PickerRowProps): ReactElement {
  const detailWidth = useContentWidth() * DETAIL_WIDTH_RATIO;
  const color = isSelected ? selectedColor : 'text';
  const isLargeText = useIsLargeText();
  const isPlainDetail = typeof detail === 'string';
  const detailText = isPlainDetail ? detail : getDisplayText(detail);
  const trailingDetail = isPlainDetail ? (
    <Text variant="control" color="textMuted">
      {detail}
    </Text>
  ) : (
    <QuantityText quantity={detail} fontSize={19} maxWidth={detailWidth} color={color} />
  );
  return (
    <ListRow
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      aria-valuetext={isPlainDetail ? detail : getSpokenText(detail)}
      title={title}
      titleColor={color}
      titleIcon={isSelected && <Icon icon={Check} size={18} color={color} />}
      subtitle={isLargeText ? detailText : subtitle}
      trailing={!isLargeText && trailingDetail}
      onPress={onPress}
    />
  );
}
