import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useDeferredValue, useState, type ReactElement } from 'react';

import { IconButton } from '@/components/icon-button';
import { DashboardRedirect } from '@/components/screen/dashboard-redirect';
import { SheetScreen } from '@/components/sheet/sheet-screen';
import { useIsShortWindow } from '@/components/use-window-layout';
import { useValueInput } from '@/components/value-input/use-value-input';
import { ValueFormLayout } from '@/components/value-input/value-form-layout';
import { ValueKeypad } from '@/components/value-input/value-keypad';
import { ValuePanel } from '@/components/value-input/value-panel';
import { describeLastReading } from '@/domain/trackers/summarize-readings';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { useHaptics } from '@/hooks/use-haptics';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useTrackerDisplay } from '@/hooks/use-tracker-display';

import { GoalPreview } from './goal-preview';
import { useSaveTracker } from './use-save-tracker';

function GoalEditor({ display }: { display: TrackerDisplay }): ReactElement {
  const { tracker, readings, formatOptions } = display;
  // The sheet keeps its title while it closes.
  const [initialGoalValueBase] = useState(tracker.goalValueBase);
  const hasGoal = initialGoalValueBase !== null;
  const initialValueBase = initialGoalValueBase ?? readings.at(-1)?.valueBase ?? null;
  const input = useValueInput(tracker, initialValueBase, useHaptics());
  const { closeScreen } = useScreenNavigation();
  const saveTracker = useSaveTracker(input.isEdited);
  const hasPreview = !useIsShortWindow() && readings.length > 0;
  // Deferred, so that drawing the chart never delays a key press or a ruler step.
  const previewValueBase = useDeferredValue(input.valueBase);

  function saveGoal(): void {
    const goalValueBase = input.submitValue();
    if (goalValueBase !== null) {
      saveTracker({ ...tracker, goalValueBase });
    }
  }

  function removeGoal(): void {
    saveTracker({ ...tracker, goalValueBase: null });
  }

  return (
    <SheetScreen
      title={hasGoal ? 'Edit goal' : 'New goal'}
      onClose={closeScreen}
      headerAction={
        hasGoal && (
          <IconButton icon={Trash} label="Remove goal" color="danger" onPress={removeGoal} />
        )
      }
    >
      <ValueFormLayout
        keypad={<ValueKeypad input={input} decimalSeparator={formatOptions.decimalSeparator} />}
        onSave={saveGoal}
      >
        <ValuePanel input={input} display={display} caption={describeLastReading(display)} />
        {hasPreview && <GoalPreview display={display} goalValueBase={previewValueBase} />}
      </ValueFormLayout>
    </SheetScreen>
  );
}

export function GoalEditorScreen(): ReactElement {
  const { trackerId } = useLocalSearchParams<{ trackerId: string }>();
  const display = useTrackerDisplay(trackerId);
  return display === null ? <DashboardRedirect /> : <GoalEditor display={display} />;
}
