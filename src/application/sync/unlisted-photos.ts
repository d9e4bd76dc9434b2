import * as z from 'zod';

import type { ApplicationCore } from '@application/application-core';
import { selectListedPhotoIds } from '@application/logbook/logbook-selectors';
import type { DestinationKind } from '@domain/sync/cloud-ports';
import { createDeviceValue } from '@domain/sync/device-value';
import { isPastRetention } from '@domain/sync/retention';

const instantsByPhotoIdSchema = z.record(z.string(), z.string());

/**
 * Stores when this phone first saw each of `storedPhotoIds` in `location` with no record listing it,
 * and returns the ids for which that was 30 days ago.
 */
export function trackUnlistedPhotos(
  { logbook, services }: ApplicationCore,
  location: DestinationKind | 'local',
  storedPhotoIds: string[],
): Set<string> {
  const state = logbook.getState();
  // A shard that failed to load may list any photo.
  if (state.storageStatus.damagedShardCount > 0) return new Set();

  const key = `unlisted-photos-${location}`;
  const stored = createDeviceValue(services.cloud.deviceState, key, instantsByPhotoIdSchema);
  const previousInstants = stored.readValue() ?? {};
  const now = services.clock.getNow();
  const listedIds = selectListedPhotoIds(state);
  const instants = storedPhotoIds
    .filter((id) => !listedIds.has(id))
    .map((id) => [id, previousInstants[id] ?? now.toISOString()] as const);
  stored.writeValue(Object.fromEntries(instants));
  return new Set(instants.filter(([, since]) => isPastRetention(since, now)).map(([id]) => id));
}
