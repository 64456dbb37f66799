import { normalizeText } from '../normalize-text';

/** English, German, French, Spanish, Italian, Portuguese, Dutch, Swedish, Danish, Norwegian, Polish. */
const MONTH_NAMES = [
  'january januar jänner janvier enero gennaio janeiro januari stycznia',
  'february februar février febrero febbraio fevereiro februari lutego',
  'march märz mrz mars marzo março maart mrt marts marca',
  'april avril abril aprile kwietnia',
  'may mai mayo maggio maio mei maja',
  'june juni juin junio giugno junho czerwca',
  'july juli juillet julio luglio julho lipca',
  'august août agosto augustus augusti sierpnia',
  'september septembre septiembre settembre setembro września',
  'october oktober octobre octubre ottobre outubro października',
  'november novembre noviembre novembro listopada',
  'december dezember décembre diciembre dicembre dezembro desember grudnia',
];
const MIN_ABBREVIATION_LENGTH = 3;

/** An abbreviation of two months, such as "jui", maps to null. */
function indexMonthAbbreviations(): Map<string, number | null> {
  const monthsByAbbreviation = new Map<string, number | null>();
  MONTH_NAMES.forEach((names, monthIndex) => {
    const month = monthIndex + 1;
    for (const name of normalizeText(names).split(' ')) {
      for (let length = MIN_ABBREVIATION_LENGTH; length <= name.length; length += 1) {
        const abbreviation = name.slice(0, length);
        const indexedMonth = monthsByAbbreviation.get(abbreviation);
        const isUnique = indexedMonth === undefined || indexedMonth === month;
        monthsByAbbreviation.set(abbreviation, isUnique ? month : null);
      }
    }
  });
  return monthsByAbbreviation;
}

const MONTHS_BY_ABBREVIATION = indexMonthAbbreviations();

/** Returns 1 to 12 for a normalized month name or abbreviation. */
export function findMonth(monthName: string): number | null {
  return MONTHS_BY_ABBREVIATION.get(monthName) ?? null;
}
