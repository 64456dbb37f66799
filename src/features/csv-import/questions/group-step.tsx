import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list/list-row';
import { ListSection } from '@/components/list/list-section';
import type { RowGroup } from '@/domain/csv/csv-types';
import { formatCount } from '@/domain/numbers/format-count';
import { useLocale } from '@/hooks/use-locale';

import { getGroupLabel } from '../choice-labels';
import type { ImportContext } from '../import-context';
import { QuestionLayout } from './question-layout';

type GroupStepProps = { groups: readonly RowGroup[]; context: ImportContext };

export function GroupStep({ groups, context }: GroupStepProps): ReactElement {
  const { tracker, onChoose } = context;
  const locale = useLocale();
  const [groupNames, setGroupNames] = useState<string[]>([]);

  function toggleGroup(name: string): void {
    setGroupNames((names) =>
      names.includes(name) ? names.filter((otherName) => otherName !== name) : [...names, name],
    );
  }

  return (
    <QuestionLayout
      title="Which rows belong?"
      message={`This file mixes several kinds. Tick the ones to add to ${tracker.name}.`}
      action={
        <Button
          label="Continue"
          isDisabled={groupNames.length === 0}
          onPress={() => onChoose({ groupNames })}
        />
      }
    >
      <ListSection>
        {groups.map(({ name, rowCount }) => {
          const isChecked = groupNames.includes(name);
          return (
            <ListRow
              key={name}
              role="checkbox"
              aria-checked={isChecked}
              title={getGroupLabel(name)}
              titleColor={isChecked ? tracker.color : 'text'}
              subtitle={formatCount(rowCount, 'row', locale)}
              leading={
                <Icon
                  icon={isChecked ? CircleCheck : Circle}
                  size={24}
                  color={isChecked ? tracker.color : 'textMuted'}
                />
              }
              onPress={() => toggleGroup(name)}
            />
          );
        })}
      </ListSection>
    </QuestionLayout>
  );
}
