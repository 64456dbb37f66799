import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DropdownRow } from '@/components/list/dropdown-row';
import { IngredientPicker } from '@/components/pickers/ingredient-picker';
import { Surface } from '@/components/surface';
import { Text } from '@/components/text';
import type { Conversion } from '@/domain/converter/conversion';
import { changeIngredient } from '@/domain/converter/edit-conversion';
import { getIngredientName } from '@/domain/ingredients/ingredients';
import { useLocale } from '@/hooks/use-locale';

type IngredientFieldProps = { conversion: Conversion; onChange: (conversion: Conversion) => void };

export function IngredientField({ conversion, onChange }: IngredientFieldProps): ReactElement {
  const { categoryId, ingredientId } = conversion;
  const { regionCode } = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View>
      <Surface>
        <DropdownRow
          title="Ingredient"
          value={ingredientId === null ? 'None' : getIngredientName(ingredientId, regionCode)}
          color={categoryId}
          onPress={() => setIsPickerOpen(true)}
        />
      </Surface>
      <Text variant="caption" color="textMuted" style={styles.hint}>
        Pick one to convert between cups and grams.
      </Text>
      {isPickerOpen && (
        <IngredientPicker
          selectedIngredientId={ingredientId}
          regionCode={regionCode}
          color={categoryId}
          onSelect={(nextIngredientId) => onChange(changeIngredient(conversion, nextIngredientId))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: 6, marginHorizontal: 2 },
});
