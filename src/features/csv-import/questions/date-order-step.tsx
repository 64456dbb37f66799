import type { ReactElement } from 'react';

import { ListSection } from '@/components/list/list-section';
import type { DateOrderQuestion } from '@/domain/csv/csv-types';
import { formatFullDate } from '@/domain/trackers/format-date';
import { DAY_MS } from '@/domain/trackers/local-time';
import { useDateOptions } from '@/hooks/use-date-options';

import { DATE_ORDER_LABELS } from '../choice-labels';
import type { ImportContext } from '../import-context';
import { LinkRow } from '../link-row';
import { ExampleCell } from './example-cell';
import { QuestionLayout } from './question-layout';

type DateOrderStepProps = { question: DateOrderQuestion; context: ImportContext };

export function DateOrderStep({ question, context }: DateOrderStepProps): ReactElement {
  const dateOptions = useDateOptions();
  return (
    <QuestionLayout
      title="Which date is this?"
      message="It can be read in more than one order. Your answer applies to every row."
    >
      <ExampleCell text={question.exampleText} color={context.tracker.color} />
      <ListSection>
        {question.exampleDates.map(({ dateOrder, year, month, day }) => (
          <LinkRow
            key={dateOrder}
            title={formatFullDate(Date.UTC(year, month - 1, day) / DAY_MS, dateOptions)}
            subtitle={DATE_ORDER_LABELS[dateOrder]}
            onPress={() => context.onChoose({ dateOrder })}
          />
        ))}
      </ListSection>
    </QuestionLayout>
  );
}
