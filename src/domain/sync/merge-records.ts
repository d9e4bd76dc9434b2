import { isLiveRecord } from '@domain/records/record';
import type { RecordSet } from '@domain/records/record-set';

import { isPurged } from './retention';

export interface RecordVersion {
  id: string;
  updatedAt: string;
  deleted: boolean;
}

export function indexById<Version extends { id: string }>(
  versions: Version[],
): Map<string, Version> {
  return new Map(versions.map((version) => [version.id, version]));
}

/** Last write wins. Every phone breaks a tie the same way: deletion first, then by content. */
function isNewerVersion(candidate: RecordVersion, current: RecordVersion): boolean {
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  if (candidate.deleted || current.deleted) return !current.deleted;
  // Every stored record is schema output, so equal content has equal key order.
  return JSON.stringify(candidate) > JSON.stringify(current);
}

function selectNewerVersions<Version extends RecordVersion>(
  localVersions: Version[],
  incomingVersions: Version[],
): Version[] {
  const localById = indexById(localVersions);
  const newerById = new Map<string, Version>();
  for (const candidate of incomingVersions) {
    const current = newerById.get(candidate.id) ?? localById.get(candidate.id);
    if (current === undefined || isNewerVersion(candidate, current)) {
      newerById.set(candidate.id, candidate);
    }
  }
  return [...newerById.values()];
}

export function applyVersions<Version extends RecordVersion>(
  versions: Version[],
  newerVersions: Version[],
): Version[] {
  return [...indexById([...versions, ...newerVersions]).values()];
}

/** Returns the ids of the photos that live cooks and recipes list. */
export function getListedPhotoIds(records: Pick<RecordSet, 'cooks' | 'recipes'>): Set<string> {
  const owners = [...records.cooks.filter(isLiveRecord), ...records.recipes.filter(isLiveRecord)];
  return new Set(owners.flatMap((owner) => owner.photoIds));
}

/** Returns the records of `incoming` that must be written over `local`, for sync and import. */
export function mergeRecords(local: RecordSet, incoming: RecordSet): RecordSet {
  const cooks = selectNewerVersions(local.cooks, incoming.cooks);
  const recipes = selectNewerVersions(local.recipes, incoming.recipes);
  const mergedCooks = applyVersions(local.cooks, cooks);
  const listedPhotoIds = getListedPhotoIds({
    cooks: mergedCooks,
    recipes: applyVersions(local.recipes, recipes),
  });
  const localPhotoIds = new Set(local.photos.map((photo) => photo.id));
  // A phone that has not purged a cook yet still sends its entries, which must not return.
  const purgedCookIds = new Set(mergedCooks.filter(isPurged).map((cook) => cook.id));
  const entries = incoming.entries.filter(
    (entry) => entry.deleted || !purgedCookIds.has(entry.cookId),
  );

  return {
    grills: selectNewerVersions(local.grills, incoming.grills),
    cooks,
    recipes,
    photos: incoming.photos.filter(({ id }) => listedPhotoIds.has(id) && !localPhotoIds.has(id)),
    entries: selectNewerVersions(local.entries, entries),
  };
}
