import { MAX_PHOTO_COUNT } from './photo';

/**
 * Applies a form's change from `initialIds` to `editedIds` onto `latestIds`. Keeps the user's order,
 * and the additions and removals that another writer made meanwhile.
 */
export function mergePhotoIds(
  latestIds: string[],
  initialIds: readonly string[],
  editedIds: readonly string[] | undefined,
): string[] {
  if (editedIds === undefined) return latestIds;
  const keptIds = editedIds.filter((id) => latestIds.includes(id) || !initialIds.includes(id));
  const addedIds = latestIds.filter((id) => !initialIds.includes(id));
  return [...new Set([...keptIds, ...addedIds])].slice(0, MAX_PHOTO_COUNT);
}
