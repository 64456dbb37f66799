import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/list/list-row';
import { ListSection } from '@/components/list/list-section';
import { suggestUnitIds } from '@/domain/csv/common-units';
import type { UnitQuestion } from '@/domain/csv/csv-types';
import { getUnit } from '@/domain/units/units';

import type { ImportContext } from '../import-context';
import { LinkRow } from '../link-row';
import { ExampleCell } from './example-cell';
import { QuestionLayout } from './question-layout';

type UnitStepProps = { question: UnitQuestion; context: ImportContext };

export function UnitStep({ question, context }: UnitStepProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const suggestedIds = suggestUnitIds(question.unitIds, context.tracker);
  const otherIds = question.unitIds.filter((unitId) => !suggestedIds.includes(unitId));
  return (
    <QuestionLayout
      title="Which unit is this?"
      message="The file doesn’t say. Your answer applies to every value without a unit."
    >
      <ExampleCell text={question.exampleText} color={context.tracker.color} />
      <ListSection>
        {(isExpanded ? [...suggestedIds, ...otherIds] : suggestedIds).map(getUnit).map((unit) => (
          <LinkRow
            key={unit.id}
            title={unit.name}
            value={unit.symbol}
            onPress={() => context.onChoose({ unitId: unit.id })}
          />
        ))}
        {!isExpanded && otherIds.length > 0 && (
          <ListRow title="More units" titleColor="accent" onPress={() => setIsExpanded(true)} />
        )}
      </ListSection>
    </QuestionLayout>
  );
}
