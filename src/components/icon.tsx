import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';

import { ICON_STROKE_WIDTH } from '@/theme/metrics';
import type { ColorName } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

type IconProps = { icon: LucideIcon; size?: number; color?: ColorName };

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Glyph aria-hidden size={size} color={colors[color]} strokeWidth={ICON_STROKE_WIDTH} />;
});
