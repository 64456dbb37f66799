import type { TrackerType } from '../../trackers/tracker-type';
import { createTermSet } from '../normalize-text';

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
