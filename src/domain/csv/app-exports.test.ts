import { describeCsvReadings, parseCsv } from '@testing/csv-results';

import { detectTrackerTypes } from './detect-tracker-types';

const DISTANCE = { trackerType: 'distance', categoryId: 'length', unitId: 'kilometer' };
const RUN_TIME = { trackerType: 'run-time', categoryId: 'time' };

const FITBIT_SECTIONS = `Body
Date,Weight,BMI,Fat
"14-03-2026","70.1","22.4","0"

Activities
Date,Calories Burned,Steps,Distance,Floors
"14-03-2026","2,410","11,204","8.3","4"
"15-03-2026","2,050","6,120","4.51","2"

Sleep
Start Time,End Time,Minutes Asleep
"14-03-2026 11:05PM","15-03-2026 6:40AM","421"`;

const GARMIN_ACTIVITIES = `Activity Type,Date,Favorite,Title,Distance,Calories,Time,Moving Time
Running,2026-03-14 07:06:03,false,"Canal loop","5.48","447","00:31:24","00:31:08"
Pool Swim,2026-03-15 18:00:00,false,"Lengths","1,500","1,020","00:35:12.5","00:30:00"
Running,2026-03-16 07:00:00,false,"Hills","8.10","700","00:48:00","00:47:10"`;

const GOOGLE_FIT = `Date,Distance (m),Max weight (kg),Average weight (kg),Min weight (kg),Running duration (ms)
2026-03-14,5000.25,78.4,78.2,78.0,1500000
2026-03-15,,,,,`;

test.each([
  [
    'Withings in French',
    'Date,"Poids (kg)","Gras (kg)",Commentaires\n"2026-03-14 07:02:11",71.8,14.2,à jeun',
    {},
    ['2026-03-14 07:02 71.8 à jeun'],
  ],
  [
    'older Withings in German',
    '"Date","Gewicht (kg)","Fettfreier Anteil (kg)"\n"2016-03-14 6:04 Uhr","84.3","61.0"',
    {},
    ['2016-03-14 06:04 84.3'],
  ],
  [
    'Garmin weight in German',
    'Zeit,Gewicht,Veränderung,\n" 14. Mär 2026",\n07:45,"90,6 kg","0,4 kg",',
    {},
    ['2026-03-14 07:45 90.6'],
  ],
  [
    'Garmin activities as run times',
    GARMIN_ACTIVITIES,
    { ...RUN_TIME, groupNames: ['Running'] },
    ['2026-03-14 07:06 1884 Canal loop', '2026-03-16 07:00 2880 Hills'],
  ],
  [
    'Garmin activities in German',
    'Aktivitätstyp,Datum,Titel,Distanz,Zeit\nLaufen,2026-03-14 07:00:00,Runde,"10,02","00:50:30,6"',
    DISTANCE,
    ['2026-03-14 07:00 10020 Runde'],
  ],
  [
    'Renpho with numeric dates',
    'Time of Measurement,Weight(kg),Remarks\n"03/14/2026, 17:40:27",80.5,--',
    {},
    ['2026-03-14 17:40 80.5'],
  ],
  [
    'Renpho in Spanish',
    'Fecha,Hora,Peso corporal sin grasa(kg),Peso(kg)\n2026.03.14,10:11:50,60.1,80.5',
    {},
    ['2026-03-14 10:11 80.5'],
  ],
  [
    'the body section of Fitbit',
    FITBIT_SECTIONS,
    { unitId: 'kilogram' },
    ['2026-03-14 00:00 70.1'],
  ],
  [
    'the activity section of Fitbit',
    FITBIT_SECTIONS,
    DISTANCE,
    ['2026-03-14 00:00 8300', '2026-03-15 00:00 4510'],
  ],
  [
    'Fitbit from Google Takeout',
    'timestamp,weight grams,data source\n2026-07-14T05:33:27Z,81400,Aria',
    {},
    ['2026-07-14 06:33 81.4'],
  ],
  [
    'MyFitnessPal',
    'Date,Body Fat %,Waist,Weight\n2026-03-14,,32,\n2026-03-15,21,,70',
    { unitId: 'kilogram' },
    ['2026-03-15 00:00 70'],
  ],
  ['Google Fit weights', GOOGLE_FIT, {}, ['2026-03-14 00:00 78.2']],
  ['Google Fit run times', GOOGLE_FIT, RUN_TIME, ['2026-03-14 00:00 1500']],
  [
    'openScale with a time column',
    'DATE,TIME,COMMENT,LBM,WEIGHT\n2026-03-14,08:15:30.250,,55.0,66.5',
    { unitId: 'kilogram' },
    ['2026-03-14 08:15 66.5'],
  ],
  [
    'Libra 5 with local times',
    '#Version:5\n#Units:kg\n\n#date;weight;weight trend;comment\n2026-07-14 09:49:00;88.4;88.9;',
    {},
    ['2026-07-14 09:49 88.4'],
  ],
  [
    'Libra 6 in pounds',
    '#Version: 6\n#Units: lbs\n\n#date;weight;weight trend;muscle mass;log\n2026-07-14T08:00:00.000Z;200.0;201.0;;new scale',
    {},
    ['2026-07-14 09:00 90.7185 new scale'],
  ],
])('reads %s', (_, csvText, options, expectedReadings) => {
  expect(describeCsvReadings(csvText, options)).toEqual(expectedReadings);
});

test('reports the rows of other sections as skipped', () => {
  expect(parseCsv(FITBIT_SECTIONS, DISTANCE).skippedRows).toEqual([
    { lineNumber: 3, skipReason: 'other-table' },
    { lineNumber: 12, skipReason: 'other-table' },
  ]);
});

test('does not read a swim in meters as kilometers', () => {
  expect(parseCsv(GARMIN_ACTIVITIES, DISTANCE).skippedRows).toEqual([
    { lineNumber: 3, skipReason: 'ambiguous-number' },
  ]);
});

describe('a swim in meters among runs in kilometers', () => {
  const csvText = GARMIN_ACTIVITIES.replace('"1,500"', '"750"');

  test.each([
    ['kilometer', [3]],
    ['mile', [3]],
    ['meter', [2, 4]],
  ])('with the answer %s, skips lines %j', (unitId, lineNumbers) => {
    expect(parseCsv(csvText, { ...DISTANCE, unitId }).skippedRows).toEqual(
      lineNumbers.map((lineNumber) => ({ lineNumber, skipReason: 'other-unit' })),
    );
  });

  test('is read when it is imported on its own', () => {
    const options = { ...DISTANCE, unitId: 'meter', groupNames: ['Pool Swim'] };

    expect(describeCsvReadings(csvText, options)).toEqual(['2026-03-15 18:00 750 Lengths']);
  });
});

test('reads long rides in kilometers when they are the only activity', () => {
  expect(describeCsvReadings('Date,Type,Distance\n2026-03-14,Cycling,160', DISTANCE)).toEqual([
    '2026-03-14 00:00 160000',
  ]);
});

test('lists the activities of a file, the most frequent first', () => {
  expect(parseCsv(GARMIN_ACTIVITIES, RUN_TIME).layout.groups).toEqual([
    { name: 'Running', rowCount: 2 },
    { name: 'Pool Swim', rowCount: 1 },
  ]);
});

test.each([
  ['Fitbit', FITBIT_SECTIONS, ['weight', 'distance']],
  ['Garmin activities', GARMIN_ACTIVITIES, ['distance', 'run-time']],
  ['Garmin weight', 'Time,Weight\n"Mar 16, 2026",\n7:45 PM,90.6 kg', ['weight']],
  ['a log of steps', 'Date,Steps\n2026-03-14,9000', []],
])('suggests tracker types for %s', (_, csvText, trackerTypes) => {
  expect(detectTrackerTypes(csvText)).toEqual({ status: 'ok', trackerTypes });
});
