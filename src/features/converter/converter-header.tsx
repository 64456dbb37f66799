import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { CategoryIllustration } from '@/components/illustrations/category-illustration';
import { HeaderTitle } from '@/components/screen/header-title';
import { ScreenHeader } from '@/components/screen/screen-header';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useContentWidth } from '@/components/use-window-layout';
import { canTakeIngredient } from '@/domain/ingredients/convert-with-ingredient';
import { getIngredientName, type IngredientId } from '@/domain/ingredients/ingredients';
import { getCategory } from '@/domain/units/category';
import type { CategoryId } from '@/domain/units/category-id';
import { useLocale } from '@/hooks/use-locale';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';

type ConverterHeaderProps = {
  /** Empty for the name of the category. */
  title: string;
  categoryId: CategoryId;
  ingredientId: IngredientId | null;
  onChooseIngredient: () => void;
  onPaste: () => void;
  onAddCard?: () => void;
};

/** Fits "Fuel economy" and its illustration between three buttons. */
const MIN_THREE_BUTTON_WIDTH = 340;

export const ConverterHeader = memo(function ConverterHeader({
  title,
  categoryId,
  ingredientId,
  onChooseIngredient,
  onPaste,
  onAddCard,
}: ConverterHeaderProps): ReactElement {
  const { closeScreen } = useScreenNavigation();
  const { regionCode } = useLocale();
  const isCompact = useContentWidth() < MIN_THREE_BUTTON_WIDTH && onAddCard !== undefined;
  const titleText = title || getCategory(categoryId).name;
  const ingredientName = ingredientId && getIngredientName(ingredientId, regionCode);
  return (
    <ScreenHeader
      leading={<IconButton icon={X} label="Close" onPress={closeScreen} />}
      trailing={
        <View style={styles.buttons}>
          <IconButton icon={ClipboardPaste} label="Paste" onPress={onPaste} />
          {onAddCard && (
            <IconButton icon={Plus} label="Add card" color="accent" onPress={onAddCard} />
          )}
        </View>
      }
    >
      {!isCompact && <CategoryIllustration categoryId={categoryId} size={32} />}
      {canTakeIngredient(categoryId) ? (
        <Touchable
          aria-label={ingredientName ? `Ingredient: ${ingredientName}` : 'Add ingredient'}
          onPress={onChooseIngredient}
          style={styles.ingredientButton}
        >
          <Text variant="heading" numberOfLines={1} allowFontScaling={false} style={styles.title}>
            {titleText}
          </Text>
          <View style={styles.ingredientRow}>
            <Text
              variant="control"
              color="accent"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
              style={styles.ingredientName}
            >
              {ingredientName ?? 'Add ingredient'}
            </Text>
            <Icon icon={ChevronDown} size={14} color="accent" />
          </View>
        </Touchable>
      ) : (
        <HeaderTitle variant={isCompact ? 'heading' : 'title'}>{titleText}</HeaderTitle>
      )}
    </ScreenHeader>
  );
});

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 6 },
  ingredientButton: { flexShrink: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  title: { flexShrink: 0 },
  ingredientRow: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  ingredientName: { flexShrink: 1 },
});
