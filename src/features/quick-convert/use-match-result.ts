import { showToast } from '@/components/toast/show-toast';
import { formatInUnit } from '@/domain/converter/format-conversion';
import { getIngredientName } from '@/domain/ingredients/ingredients';
import { createMatchConversion, type QueryMatch } from '@/domain/query/match-query';
import {
  getDisplayText,
  getSpokenText,
  type FormattedQuantity,
} from '@/domain/units/formatted-quantity';
import { useAddAsCard } from '@/hooks/use-add-as-card';
import { useCopyQuantity } from '@/hooks/use-copy-quantity';
import { useLocale } from '@/hooks/use-locale';
import { useNumberFormat } from '@/hooks/use-number-format';

import { useOpenConverter } from './use-open-converter';

type MatchResult = {
  from: FormattedQuantity;
  to: FormattedQuantity;
  /** The typed quantity with its ingredient: "1 1/2 cups plain flour". */
  sourceText: string;
  spokenText: string;
  /** False for "—". */
  canCopy: boolean;
  copyValue: () => void;
  openInConverter: () => void;
  addAsCard: () => void;
};

/** The text and the actions of one result. */
export function useMatchResult(match: QueryMatch): MatchResult {
  const { source, toUnitId, ingredientId } = match;
  const { regionCode } = useLocale();
  const formatOptions = useNumberFormat();
  const copyQuantity = useCopyQuantity();
  const openConverter = useOpenConverter();
  const addAsCard = useAddAsCard(showToast);
  const conversion = createMatchConversion(match);
  const from = formatInUnit(conversion, source.unitId, formatOptions);
  const to = formatInUnit(conversion, toUnitId, formatOptions);
  const ingredientSuffix =
    ingredientId === null ? '' : ` ${getIngredientName(ingredientId, regionCode).toLowerCase()}`;

  return {
    from,
    to,
    sourceText: getDisplayText(from) + ingredientSuffix,
    spokenText: `${getSpokenText(from)}${ingredientSuffix} is ${getSpokenText(to)}`,
    canCopy: to.fieldTexts.length > 0,
    copyValue: () => void copyQuantity(to).then(showToast),
    openInConverter: () => openConverter(conversion),
    addAsCard: () => addAsCard(conversion),
  };
}
