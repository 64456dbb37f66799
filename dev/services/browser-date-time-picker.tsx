import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { format } from 'date-fns/format';
import { setHours } from 'date-fns/setHours';
import { setMinutes } from 'date-fns/setMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/services/services';

type Wheel = { label: string; pattern: string; addOffset: (date: Date, offset: number) => Date };

const ROW_OFFSETS = [-2, -1, 0, 1, 2];

const WHEELS: Record<DateTimePickerProps['mode'], Wheel[]> = {
  date: [
    { label: 'Day', pattern: 'd', addOffset: addDays },
    { label: 'Month', pattern: 'MMMM', addOffset: addMonths },
    { label: 'Year', pattern: 'yyyy', addOffset: addYears },
  ],
  time: [
    {
      label: 'Hour',
      pattern: 'HH',
      addOffset: (date, offset) => setHours(date, (date.getHours() + offset + 24) % 24),
    },
    {
      label: 'Minute',
      pattern: 'mm',
      addOffset: (date, offset) => setMinutes(date, (date.getMinutes() + offset + 60) % 60),
    },
  ],
};

/** Has the size and look of the iOS wheel picker. Pressing a row selects it. */
export function BrowserDateTimePicker({
  mode,
  value,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <div className="picker">
      {WHEELS[mode].map(({ label, pattern, addOffset }) => (
        <div key={label} role="group" aria-label={label}>
          {ROW_OFFSETS.map((offset) => {
            const rowDate = addOffset(value, offset);
            return (
              <button
                key={offset}
                disabled={startOfDay(rowDate) > maximumDate}
                onClick={() => onChange(rowDate)}
              >
                {format(rowDate, pattern)}
              </button>
            );
          })}
        </div>
      ))}
    </div>
  );
}
