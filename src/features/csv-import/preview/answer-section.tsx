import type { ReactElement } from 'react';

import { ListSection } from '@/components/list/list-section';
import type { CsvChoices } from '@/domain/csv/csv-types';
import { getUnit } from '@/domain/units/units';

import { DATE_ORDER_LABELS, DECIMAL_SEPARATOR_LABELS, getGroupLabel } from '../choice-labels';
import type { ImportContext } from '../import-context';
import { LinkRow } from '../link-row';

type Answer = { choiceKey: keyof CsvChoices; title: string; value: string | undefined };

function listAnswers({ groupNames, dateOrder, unitId, decimalSeparator }: CsvChoices): Answer[] {
  const answers: Answer[] = [
    { choiceKey: 'groupNames', title: 'Rows', value: groupNames?.map(getGroupLabel).join(', ') },
    { choiceKey: 'dateOrder', title: 'Dates', value: dateOrder && DATE_ORDER_LABELS[dateOrder] },
    {
      choiceKey: 'decimalSeparator',
      title: 'Numbers',
      value: decimalSeparator && DECIMAL_SEPARATOR_LABELS[decimalSeparator],
    },
    { choiceKey: 'unitId', title: 'Unit', value: unitId && getUnit(unitId).name },
  ];
  return answers.filter(({ value }) => value !== undefined);
}

/** Pressing an answer clears it, so that its question is asked again. */
export function AnswerSection({ context }: { context: ImportContext }): ReactElement | null {
  const answers = listAnswers(context.choices);
  if (answers.length === 0) {
    return null;
  }
  return (
    <ListSection title="Your answers">
      {answers.map(({ choiceKey, title, value }) => (
        <LinkRow
          key={choiceKey}
          title={title}
          value={value}
          onPress={() => context.onChoose({ [choiceKey]: undefined })}
        />
      ))}
    </ListSection>
  );
}
