import { createTermSet } from '../normalize-text';
import { normalizeHeaderName } from './normalize-header-name';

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

export function isDateOrTimeHeader(headerText: string): boolean {
  const name = normalizeHeaderName(headerText);
  return DATE_NAMES.has(name) || CLOCK_TIME_NAMES.has(name) || AMBIGUOUS_TIME_NAMES.has(name);
}
