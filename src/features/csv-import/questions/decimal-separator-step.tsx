import type { ReactElement } from 'react';

import { ListSection } from '@/components/list/list-section';
import { findAmbiguousSeparator } from '@/domain/csv/values/decimal-separator';

import type { ImportContext } from '../import-context';
import { LinkRow } from '../link-row';
import { ExampleCell } from './example-cell';
import { QuestionLayout } from './question-layout';

type DecimalSeparatorStepProps = { exampleText: string; context: ImportContext };

export function DecimalSeparatorStep({
  exampleText,
  context,
}: DecimalSeparatorStepProps): ReactElement {
  const hasComma = findAmbiguousSeparator(exampleText) === ',';
  const [leadingDigits, trailingDigits] = exampleText.match(/\d+/g) ?? [];
  return (
    <QuestionLayout
      title="Which number is this?"
      message={`The ${hasComma ? 'comma' : 'point'} could mark thousands or decimals. Your answer applies to every row.`}
    >
      <ExampleCell text={exampleText} color={context.tracker.color} />
      <ListSection>
        <LinkRow
          title="Thousands"
          subtitle={`Exactly ${leadingDigits}${trailingDigits}`}
          onPress={() => context.onChoose({ decimalSeparator: hasComma ? '.' : ',' })}
        />
        <LinkRow
          title="Decimals"
          subtitle={`About ${Math.round(Number(`${leadingDigits}.${trailingDigits}`))}`}
          onPress={() => context.onChoose({ decimalSeparator: hasComma ? ',' : '.' })}
        />
      </ListSection>
    </QuestionLayout>
  );
}
