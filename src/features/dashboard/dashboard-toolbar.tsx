import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BrassSurface } from '@/components/brass-surface';
import { Icon } from '@/components/icon';
import { useSurfaceStyle } from '@/components/surface';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { PILL_RADIUS } from '@/theme/metrics';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';

import { Toolbar } from './toolbar';

export function DashboardToolbar({ hasAddButton }: { hasAddButton: boolean }): ReactElement {
  const { openScreen } = useScreenNavigation();
  const surfaceStyle = useSurfaceStyle();
  return (
    <Toolbar>
      <Touchable onPress={() => openScreen('/quick-convert')} style={[surfaceStyle, styles.field]}>
        <Icon icon={Search} size={18} color="textMuted" />
        <Text color="textMuted" maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}>
          Convert anything
        </Text>
      </Touchable>
      {hasAddButton && (
        <Touchable aria-label="Add card" onPress={() => openScreen('/card-editor')}>
          <BrassSurface contentStyle={styles.addButton}>
            <Icon icon={Plus} size={24} color="onAccent" />
          </BrassSurface>
        </Touchable>
      )}
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    height: 52,
    paddingLeft: 18,
    borderRadius: PILL_RADIUS,
  },
  addButton: { width: 50, height: 50 },
});
