import type { ApplicationCore } from '@application/application-core';
import type { LogbookRecords } from '@application/logbook/logbook-records';
import type { WriteResult } from '@application/logbook/logbook-store';
import { getNextMetadata } from '@application/logbook/next-metadata';
import { writePhotoOwners } from '@application/photos/write-photo-owners';
import { type Cook, cookSchema } from '@domain/cooks/cook';
import { completeCook } from '@domain/cooks/cook-status';
import type { NewPhoto } from '@domain/photos/photo';
import { markDeleted, type RecordFields } from '@domain/records/record';

export type CookFields = RecordFields<Cook>;

export interface CookWriteOptions {
  newPhotos?: readonly NewPhoto[];
  /** Cooks in progress that the user agreed to complete in the same write. */
  completedCookIds?: readonly string[];
}

export function createCookVersion(
  records: LogbookRecords,
  id: string,
  fields: CookFields,
  now: Date,
): Cook {
  return cookSchema.parse({ ...fields, ...getNextMetadata(records, id, now) });
}

/** Creates or replaces a cook. `buildFields` receives its latest version, if there is one. */
export function saveCook(
  core: ApplicationCore,
  cookId: string,
  buildFields: (latestCook: Cook | undefined, now: Date) => CookFields,
  { newPhotos = [], completedCookIds = [] }: CookWriteOptions = {},
): Promise<WriteResult> {
  return writePhotoOwners(
    core,
    (records, now) => {
      const completedCooks = completedCookIds
        .flatMap((id) => records.cooks.get(id) ?? [])
        .filter((cook) => cook.status === 'in_progress')
        .map((cook) => createCookVersion(records, cook.id, completeCook(cook, now), now));
      const fields = buildFields(records.cooks.get(cookId), now);
      return { cooks: [...completedCooks, createCookVersion(records, cookId, fields, now)] };
    },
    newPhotos,
  );
}

/** Applies `update` to the latest version of a cook. Fails when the cook no longer exists. */
export function updateCook(
  core: ApplicationCore,
  cookId: string,
  update: (latestCook: Cook, now: Date) => CookFields,
  options: CookWriteOptions = {},
): Promise<WriteResult> {
  return saveCook(
    core,
    cookId,
    (latestCook, now) => {
      if (latestCook === undefined) throw new Error(`No cook has cookId ${cookId}`);
      return update(latestCook, now);
    },
    options,
  );
}

export function deleteCook(core: ApplicationCore, cookId: string): Promise<WriteResult> {
  return writePhotoOwners(core, (records, now) => {
    const cook = records.cooks.get(cookId);
    return { cooks: cook === undefined ? [] : [markDeleted(cook, now)] };
  });
}
