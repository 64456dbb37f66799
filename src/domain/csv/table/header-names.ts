import type { TrackerType } from '../../trackers/tracker-type';
import { createTermSet, normalizeText } from '../normalize-text';

const DATE_NAMES = createTermSet(
  'date, day, date time, datetime, date and time, timestamp, time stamp, start date, start',
  'activity date, workout date, measurement date, measure date, time of measurement',
  'datum, tag, datum zeit, datum uhrzeit, zeitpunkt, zeitpunkt der messung, jour, date et heure',
  'fecha, fecha y hora, día, data, giorno, dato, dag, päivämäärä, tarih, дата, 日付, 日時, 日期, 날짜',
);

/** These head a time of day in one file, and a duration in another. */
export const AMBIGUOUS_TIME_NAMES = createTermSet(
  'time, zeit, temps, tiempo, tempo, tijd, tid, czas, aika, время, 時間, 时间, 시간',
);

export const CLOCK_TIME_NAMES = createTermSet(
  'time of day, start time, measure time, measurement time, uhrzeit, startzeit, messzeit, heure',
  'hora, ora, orario, tijdstip, klockslag, godzina, kellonaika, saat, 時刻',
);

export const NOTE_NAMES = createTermSet(
  'note, notes, comment, comments, remark, remarks, log, memo, notiz, notizen, kommentar',
  'kommentare, bemerkung, bemerkungen, anmerkung, anmerkungen, commentaire, commentaires',
  'remarque, remarques, nota, notas, comentario, comentarios, observaciones, observações',
  'commento, commenti, notitie, notities, opmerking, opmerkingen, anteckning, notat, uwagi',
  'notatka, заметка, комментарий, メモ, コメント, 備考, 备注, 메모',
);

/** Used as the note where a file has no column of notes. */
export const TITLE_NAMES = createTermSet(
  'title, description, activity name, titel, titre, título, titolo, tytuł, タイトル, 제목',
);

export const UNIT_NAMES = createTermSet(
  'unit, units, einheit, unité, unidad, unità, unidade, eenheid, enhet',
);

export const UTC_OFFSET_NAMES = createTermSet('utc offset, time offset, time zone, timezone');

/** A column that tells activities, measurements or people apart. */
export const GROUP_NAMES = createTermSet(
  'activity type, workout type, type, sport, exercise, measurement type, measurement, metric',
  'user, person, family member, family members, aktivitätstyp, type d activité, tipo de actividad',
  'tipo di attività, tipo de atividade, activiteittype, aktivitetstyp, aktivitetstype, 활동 유형',
);

export const GENERIC_VALUE_NAMES = createTermSet(
  'value, reading, amount, wert, valeur, valor, valore, waarde, värde',
);

export const MEASUREMENT_NAMES: Record<TrackerType, ReadonlySet<string>> = {
  weight: createTermSet(
    'weight, body weight, bodyweight, body mass, gewicht, körpergewicht, poids, peso',
    'peso corporal, vikt, vekt, vægt, waga, masa ciała, paino, ağırlık, вес, 体重, 體重, 체중',
  ),
  height: createTermSet(
    'height, body height, größe, grösse, körpergröße, taille, altura, estatura, altezza, lengte',
    'längd, høyde, højde, wzrost, pituus, рост, 身長, 身高',
  ),
  waist: createTermSet(
    'waist, waist circumference, waist size, taille, taillenumfang, bauchumfang, tour de taille',
    'cintura, vita, girovita, tailleomtrek, midja, midje, talje, talia, талия, ウエスト, 腰围',
  ),
  distance: createTermSet(
    'distance, distanz, strecke, entfernung, distancia, distanza, afstand, distans, distanse',
    'sträcka, dystans, matka, расстояние, 距離, 距离, 거리',
  ),
  temperature: createTermSet(
    'temperature, temp, body temperature, temperatur, körpertemperatur, temperatura, temperatuur',
    'lämpötila, температура, 体温, 温度, 체온',
  ),
  'run-time': createTermSet(
    'run time, runtime, running time, running duration, finish time, duration, dauer, laufzeit',
    'durée, duración, durata, duração, duur, varaktighet, タイム',
  ),
  custom: new Set(),
};

/** Second choices, for a file that has none of `MEASUREMENT_NAMES`. */
export const SECONDARY_MEASUREMENT_NAMES: Partial<Record<TrackerType, ReadonlySet<string>>> = {
  weight: createTermSet('average weight, actual weight, scale weight, current weight, my weight'),
  distance: createTermSet('total distance'),
  'run-time': createTermSet('moving time, elapsed time, total time'),
};

const BRACKETED_TEXT_PATTERN = /[([].*[)\]]/;
const PUNCTUATION_PATTERN = /[\s#*:.,/&'’_-]+/g;

/** "weightKg" and "weight_kg" become "weight Kg" and "weight kg". */
export function separateIdentifier(headerText: string): string {
  return headerText.replace(/([a-z]{3})([A-Z])/g, '$1 $2').replaceAll('_', ' ');
}

/** Gives a header in the form of the lists above: "#dateTime (UTC)" is "date time". */
export function normalizeHeaderName(headerText: string): string {
  return normalizeText(separateIdentifier(headerText))
    .replace(BRACKETED_TEXT_PATTERN, ' ')
    .replace(PUNCTUATION_PATTERN, ' ')
    .trim();
}

export function isDateOrTimeHeader(headerText: string): boolean {
  const name = normalizeHeaderName(headerText);
  return DATE_NAMES.has(name) || CLOCK_TIME_NAMES.has(name) || AMBIGUOUS_TIME_NAMES.has(name);
}
