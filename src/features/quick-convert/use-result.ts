import { showToast } from '@/components/toast/show-toast';
import type { Conversion } from '@/domain/converter/conversion';
import { formatInUnit } from '@/domain/converter/format-conversion';
import { CARD_LIMIT_MESSAGE } from '@/domain/dashboards/card';
import { getIngredientName } from '@/domain/ingredients/ingredients';
import { createMatchConversion, type QueryMatch } from '@/domain/query/match-query';
import {
  getDisplayText,
  getSpokenText,
  type FormattedQuantity,
} from '@/domain/units/formatted-quantity';
import { getUnit } from '@/domain/units/units';
import { useCopyQuantity } from '@/hooks/use-copy-quantity';
import { useHaptics } from '@/hooks/use-haptics';
import { useLocale } from '@/hooks/use-locale';
import { useNumberFormat } from '@/hooks/use-number-format';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useSingleCall } from '@/hooks/use-single-call';
import { addCard } from '@/store/card-thunks';
import { selectCanAddCard } from '@/store/cards-slice';
import { selectActiveDashboardId } from '@/store/dashboards-slice';
import { useAppDispatch, useAppSelector } from '@/store/store-hooks';

import { useOpenConverter } from './use-open-converter';

type Result = {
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

function useAddAsCard(conversion: Conversion): () => void {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const { returnToDashboard } = useScreenNavigation();
  const dashboardId = useAppSelector(selectActiveDashboardId);
  const canAddCard = useAppSelector((state) => selectCanAddCard(state, dashboardId));
  const addCardOnce = useSingleCall(() => {
    dispatch(
      addCard({
        dashboardId,
        size: 'small',
        content: { kind: 'converter', conversion, title: '' },
      }),
    );
    playHaptic('success');
    showToast({ message: 'Card added' });
    returnToDashboard();
  });
  return canAddCard ? addCardOnce : () => showToast({ message: CARD_LIMIT_MESSAGE, isError: true });
}

/** The text and the actions of one result. */
export function useResult(match: QueryMatch): Result {
  const { source, toUnitId, ingredientId } = match;
  const { regionCode } = useLocale();
  const formatOptions = useNumberFormat();
  const copyQuantity = useCopyQuantity();
  const openConverter = useOpenConverter();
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
    addAsCard: useAddAsCard(conversion),
  };
}
