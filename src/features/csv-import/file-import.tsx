import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import type { CsvChoices } from '@/domain/csv/csv-types';
import { parseReadingsCsv } from '@/domain/csv/parse-readings-csv';
import type { Tracker } from '@/domain/trackers/tracker';

import { ImportSheet } from './import-sheet';
import { ResultStep } from './result-step';
import { NewTrackerStep } from './tracker-choice/new-tracker-step';
import { TrackerStep } from './tracker-choice/tracker-step';
import type { ImportHandler } from './use-import-action';

type FileImportProps = {
  file: { fileName: string; text: string };
  /** Without it, the first step asks for a tracker. */
  fixedTracker: Tracker | undefined;
  isPicking: boolean;
  onPickFile: () => void;
  onClearFile: () => void;
  onImport: ImportHandler;
};

type Step =
  | { kind: 'choose-tracker' }
  | { kind: 'create-tracker'; blankDraft: Tracker }
  | { kind: 'parse'; tracker: Tracker; choices: CsvChoices; isUnitFromFile?: boolean };

/** Takes one file from the choice of a tracker, through any questions, to its preview. */
export function FileImport({
  file,
  fixedTracker,
  isPicking,
  onPickFile,
  onClearFile,
  onImport,
}: FileImportProps): ReactElement {
  const [steps, setSteps] = useState<Step[]>([
    fixedTracker
      ? { kind: 'parse', tracker: fixedTracker, choices: {} }
      : { kind: 'choose-tracker' },
  ]);
  // Outside the form's step, so that Back keeps what was typed.
  const [editedDraft, setEditedDraft] = useState<Tracker | null>(null);
  // Deferring lets the progress indicator mount before a step parses the file.
  const step = useDeferredValue(steps.at(-1) ?? null, null);
  const result = useMemo(() => {
    if (step?.kind !== 'parse') {
      return null;
    }
    const { type: trackerType, name: trackerName, categoryId } = step.tracker;
    return parseReadingsCsv(file.text, { trackerType, trackerName, categoryId, ...step.choices });
  }, [file.text, step]);

  function pushStep(nextStep: Step): void {
    setSteps([...steps, nextStep]);
  }

  function selectTracker(tracker: Tracker, isUnitFromFile: boolean): void {
    pushStep({ kind: 'parse', tracker, choices: {}, isUnitFromFile });
  }

  function openTrackerForm(blankDraft: Tracker): void {
    pushStep({ kind: 'create-tracker', blankDraft });
  }

  return (
    <ImportSheet
      progressLabel={isPicking || step !== steps.at(-1) ? 'Reading your file…' : null}
      onBack={steps.length > 1 ? () => setSteps(steps.slice(0, -1)) : onClearFile}
    >
      {step?.kind === 'choose-tracker' && (
        <TrackerStep
          csvText={file.text}
          onPickFile={onPickFile}
          onSelect={selectTracker}
          onCreate={openTrackerForm}
        />
      )}
      {step?.kind === 'create-tracker' && (
        <NewTrackerStep
          draft={editedDraft ?? step.blankDraft}
          isEdited={editedDraft !== null}
          onChange={setEditedDraft}
          onSubmit={(tracker) => selectTracker(tracker, false)}
        />
      )}
      {step?.kind === 'parse' && result !== null && (
        <ResultStep
          result={result}
          context={{
            fileName: file.fileName,
            tracker: step.tracker,
            isUnitFromFile: step.isUnitFromFile ?? false,
            choices: step.choices,
            onChoose: (choices) => pushStep({ ...step, choices: { ...step.choices, ...choices } }),
            onPickFile,
            onImport,
          }}
        />
      )}
    </ImportSheet>
  );
}
