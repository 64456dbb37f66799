import type { ReactElement } from 'react';

import {
  getIngredient,
  getIngredientName,
  INGREDIENT_IDS,
  type IngredientId,
} from '@/domain/ingredients/ingredients';
import { isSearchMatch } from '@/domain/is-search-match';
import { APPROXIMATION_SIGN } from '@/domain/units/formatted-quantity';
import type { ColorName } from '@/theme/themes';

import { ListSection } from '../list/list-section';
import type { CloseSheet } from '../sheet/use-sheet-animation';
import { PickerRow } from './picker-row';
import { SearchSheet } from './search-sheet';

type IngredientPickerProps = {
  selectedIngredientId: IngredientId | null;
  regionCode: string;
  color: ColorName;
  onSelect: (ingredientId: IngredientId | null) => void;
  onClose: () => void;
};

type IngredientOption = {
  ingredientId: IngredientId | null;
  title: string;
  subtitle?: string;
  detail: string;
  searchTexts: readonly string[];
};

const NO_INGREDIENT_OPTION: IngredientOption = {
  ingredientId: null,
  title: 'No ingredient',
  detail: '',
  searchTexts: [],
};

function createOption(ingredientId: IngredientId, regionCode: string): IngredientOption {
  const { name, usName, aliases, gramsPerUsCup } = getIngredient(ingredientId);
  const title = getIngredientName(ingredientId, regionCode);
  return {
    ingredientId,
    title,
    subtitle: [name, usName].find((otherName) => otherName !== title),
    detail: `${APPROXIMATION_SIGN} ${Math.round(gramsPerUsCup)} g`,
    searchTexts: [name, usName, ...aliases],
  };
}

/** Mount it to open it, and unmount it in `onClose`. */
export function IngredientPicker({
  selectedIngredientId,
  regionCode,
  color,
  onSelect,
  onClose,
}: IngredientPickerProps): ReactElement {
  const options = [
    NO_INGREDIENT_OPTION,
    ...INGREDIENT_IDS.map((ingredientId) => createOption(ingredientId, regionCode)),
  ];

  function renderSections(query: string, closeSheet: CloseSheet): ReactElement[] {
    const rows = options
      .filter((option) => isSearchMatch(query, option.searchTexts))
      .map(({ ingredientId, title, subtitle, detail }) => (
        <PickerRow
          key={title}
          title={title}
          subtitle={subtitle}
          detail={detail}
          isSelected={ingredientId === selectedIngredientId}
          selectedColor={color}
          onPress={() => {
            onSelect(ingredientId);
            closeSheet();
          }}
        />
      ));
    return rows.length === 0
      ? []
      : [
          <ListSection key="ingredients" title="Weight of one US cup">
            {rows}
          </ListSection>,
        ];
  }

  return (
    <SearchSheet
      title="Ingredient"
      searchLabel="Search ingredients"
      noMatchMessage="That ingredient is not in the list. Try a shorter word, such as flour or sugar."
      onClose={onClose}
      renderSections={renderSections}
    />
  );
}
