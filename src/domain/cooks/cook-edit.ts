import { mergePhotoIds } from '@domain/photos/merge-photo-ids';
import type { RecordFields } from '@domain/records/record';

import type { Cook } from './cook';
import { completeCook, startCook } from './cook-status';

type CookFields = RecordFields<Cook>;

export interface CookEdit {
  /** The whole cook as the form shows it. */
  fields: CookFields;
  /** The part of `fields` that the user changed. */
  changes: Partial<CookFields>;
  /** The `photoIds` that the form opened with. */
  initialPhotoIds: readonly string[];
}

const TIMING_FIELD_NAMES = ['status', 'plannedAt', 'startAt', 'endAt'] as const;

/** Fills in the instants that `status` requires and clears those that it excludes. */
function applyStatus(cook: CookFields, now: Date): CookFields {
  if (cook.status === 'planned') return { ...cook, startAt: null, endAt: null };
  return cook.status === 'in_progress' ? startCook(cook, now) : completeCook(cook, now);
}

function hasValidTiming({ status, plannedAt, startAt, endAt }: CookFields): boolean {
  if (status === 'planned') return plannedAt !== null;
  return startAt === null || endAt === null || endAt >= startAt;
}

/** Writes the user's changes onto `latestCook`, which is `undefined` for a new or deleted cook. */
export function applyCookEdit(
  latestCook: CookFields | undefined,
  edit: CookEdit,
  now: Date,
): CookFields {
  const { fields, changes, initialPhotoIds } = edit;
  if (latestCook === undefined) return applyStatus(fields, now);

  const photoIds = mergePhotoIds(latestCook.photoIds, initialPhotoIds, changes.photoIds);
  const cook = { ...latestCook, ...changes, photoIds };
  if (!TIMING_FIELD_NAMES.some((name) => name in changes)) return cook;

  const mergedCook = applyStatus(cook, now);
  if (hasValidTiming(mergedCook)) return mergedCook;
  // An instant that arrived meanwhile contradicts the user's, so the form's timing wins as a whole.
  const { status, plannedAt, startAt, endAt } = fields;
  return applyStatus({ ...cook, status, plannedAt, startAt, endAt }, now);
}
