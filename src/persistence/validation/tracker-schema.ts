import * as v from 'valibot';

import {
  MAX_TRACKER_NAME_LENGTH,
  MAX_UNIT_LABEL_LENGTH,
  PROJECTION_HORIZONS,
  type Tracker,
} from '@/domain/trackers/tracker';
import { TRACKER_TYPES } from '@/domain/trackers/tracker-type';
import { getUnit } from '@/domain/units/units';

import {
  CATEGORY_ID_SCHEMA,
  createNameSchema,
  createTextSchema,
  FINITE_NUMBER_SCHEMA,
  KEY_ID_SCHEMA,
  TIMESTAMP_SCHEMA,
  UNIT_ID_SCHEMA,
} from './field-schemas';

const COMMON_ENTRIES = {
  id: KEY_ID_SCHEMA,
  type: v.picklist(TRACKER_TYPES),
  name: createNameSchema(MAX_TRACKER_NAME_LENGTH),
  color: CATEGORY_ID_SCHEMA,
  isProjectionEnabled: v.boolean(),
  projectionHorizon: v.picklist(PROJECTION_HORIZONS),
  isTrendEnabled: v.boolean(),
  goalValueBase: v.nullable(FINITE_NUMBER_SCHEMA),
  createdAt: TIMESTAMP_SCHEMA,
};

const QUANTITY_TRACKER_SCHEMA = v.pipe(
  v.object({ ...COMMON_ENTRIES, categoryId: CATEGORY_ID_SCHEMA, displayUnitId: UNIT_ID_SCHEMA }),
  v.forward(
    v.check(({ categoryId, displayUnitId }) => getUnit(displayUnitId).categoryId === categoryId),
    ['displayUnitId'],
  ),
);

const PLAIN_NUMBER_TRACKER_SCHEMA = v.object({
  ...COMMON_ENTRIES,
  categoryId: v.null(),
  displayUnitId: v.null(),
  unitLabel: createTextSchema(MAX_UNIT_LABEL_LENGTH),
});

export const TRACKER_SCHEMA: v.GenericSchema<unknown, Tracker> = v.variant('categoryId', [
  QUANTITY_TRACKER_SCHEMA,
  PLAIN_NUMBER_TRACKER_SCHEMA,
]);
