import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { ActionBar } from '@/components/screen/action-bar';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { TextField } from '@/components/text-field';
import type { Conversion } from '@/domain/converter/conversion';
import { getConversionName } from '@/domain/converter/format-conversion';
import { MAX_CARD_TITLE_LENGTH } from '@/domain/dashboards/card';
import { canTakeIngredient } from '@/domain/ingredients/convert-with-ingredient';
import { useLocale } from '@/hooks/use-locale';

import type { ConverterDraft } from './card-draft';
import { ConverterPreview } from './converter-preview';
import { IngredientField } from './ingredient-field';
import { UnitFields } from './unit-fields';

type ConverterFormProps = {
  draft: ConverterDraft;
  submitLabel: string;
  onChange: (draft: ConverterDraft) => void;
  onSubmit: () => void;
};

export function ConverterForm({
  draft,
  submitLabel,
  onChange,
  onSubmit,
}: ConverterFormProps): ReactElement {
  const { regionCode } = useLocale();

  function setConversion(conversion: Conversion): void {
    onChange({ ...draft, conversion });
  }

  return (
    <>
      <ScreenScrollView hasActionBar>
        <ConverterPreview draft={draft} size="wide" />
        <UnitFields conversion={draft.conversion} onChange={setConversion} />
        {canTakeIngredient(draft.conversion.categoryId) && (
          <IngredientField conversion={draft.conversion} onChange={setConversion} />
        )}
        <TextField
          label="Title (optional)"
          placeholder={getConversionName(draft.conversion, regionCode)}
          value={draft.title}
          maxLength={MAX_CARD_TITLE_LENGTH}
          onChangeText={(title) => onChange({ ...draft, title })}
        />
      </ScreenScrollView>
      <ActionBar>
        <Button label={submitLabel} onPress={onSubmit} />
      </ActionBar>
    </>
  );
}
