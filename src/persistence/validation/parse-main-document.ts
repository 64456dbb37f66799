import * as v from 'valibot';

import type { Card } from '@/domain/dashboards/card';
import {
  DASHBOARD_SYMBOLS,
  MAX_DASHBOARD_NAME_LENGTH,
  type Dashboard,
} from '@/domain/dashboards/dashboard';
import { createInitialState } from '@/domain/persisted-state';
import {
  APPEARANCES,
  DEFAULT_SETTINGS,
  MAX_DECIMAL_PLACES,
  type Settings,
} from '@/domain/settings';

import type { MainDocument, TrackerDocument } from '../documents';
import type { JsonObject } from '../json-object';
import { CARD_SCHEMA } from './card-schema';
import {
  createNameSchema,
  KEY_ID_SCHEMA,
  NON_NEGATIVE_INTEGER_SCHEMA,
  TIMESTAMP_SCHEMA,
} from './field-schemas';
import { parseRecord, parseRecords } from './parse-records';
import type { ValidationResult } from './validation-issue';

const SETTINGS_SCHEMA: v.GenericSchema<unknown, Settings> = v.object({
  appearance: v.picklist(APPEARANCES),
  isHapticsEnabled: v.boolean(),
  decimalPlaces: v.union([
    v.literal('auto'),
    v.pipe(NON_NEGATIVE_INTEGER_SCHEMA, v.maxValue(MAX_DECIMAL_PLACES)),
  ]),
});

const DASHBOARD_SCHEMA: v.GenericSchema<unknown, Dashboard> = v.object({
  id: KEY_ID_SCHEMA,
  name: createNameSchema(MAX_DASHBOARD_NAME_LENGTH),
  symbol: v.picklist(DASHBOARD_SYMBOLS),
  sortIndex: NON_NEGATIVE_INTEGER_SCHEMA,
  createdAt: TIMESTAMP_SCHEMA,
});

function parseSettings(input: unknown): ValidationResult<Settings> {
  const result = parseRecord(SETTINGS_SCHEMA, input);
  return result.issue === undefined
    ? { output: result.record, issues: [] }
    : { output: DEFAULT_SETTINGS, issues: [{ recordKind: 'settings', ...result.issue }] };
}

/** The output has at least one dashboard, and one of them is active. */
function parseDashboards(
  content: JsonObject,
): ValidationResult<Pick<MainDocument, 'dashboards' | 'activeDashboardId'>> {
  const { output: dashboards, issues } = parseRecords('dashboard', content.dashboards, (item) =>
    parseRecord(DASHBOARD_SCHEMA, item),
  );
  const activeDashboard =
    dashboards.find(({ id }) => id === content.activeDashboardId) ?? dashboards[0];
  if (activeDashboard === undefined) {
    const { dashboards: initialDashboards, activeDashboardId } = createInitialState();
    return {
      output: { dashboards: initialDashboards, activeDashboardId },
      issues: issues.length > 0 ? issues : [{ recordKind: 'dashboard', cause: 'missing-list' }],
    };
  }
  if (issues.length === 0 && activeDashboard.id !== content.activeDashboardId) {
    issues.push({ recordKind: 'settings', cause: 'broken-reference', field: 'activeDashboardId' });
  }
  return { output: { dashboards, activeDashboardId: activeDashboard.id }, issues };
}

function parseCards(
  input: unknown,
  dashboards: readonly Dashboard[],
  trackerDocuments: readonly TrackerDocument[],
): ValidationResult<Card[]> {
  const dashboardIds = new Set(dashboards.map(({ id }) => id));
  const trackerIds = new Set(trackerDocuments.map(({ tracker }) => tracker.id));
  return parseRecords<Card>('card', input, (item) => {
    const result = parseRecord(CARD_SCHEMA, item);
    if (result.issue !== undefined) {
      return result;
    }
    if (!dashboardIds.has(result.record.dashboardId)) {
      return { issue: { cause: 'broken-reference', field: 'dashboardId' } };
    }
    if (result.record.kind === 'tracker' && !trackerIds.has(result.record.trackerId)) {
      return { issue: { cause: 'broken-reference', field: 'trackerId' } };
    }
    return result;
  });
}

export function parseMainDocument(
  content: JsonObject,
  trackerDocuments: readonly TrackerDocument[],
): ValidationResult<MainDocument> {
  const settings = parseSettings(content.settings);
  const dashboards = parseDashboards(content);
  const cards = parseCards(content.cards, dashboards.output.dashboards, trackerDocuments);
  return {
    output: { settings: settings.output, ...dashboards.output, cards: cards.output },
    issues: [...settings.issues, ...dashboards.issues, ...cards.issues],
  };
}
