import type { ApplicationCore } from '@application/application-core';
import { createCookVersion } from '@application/cooks/cook-operations';
import { selectGrillUsage } from '@application/logbook/logbook-selectors';
import type { WriteResult } from '@application/logbook/logbook-store';
import { getNextMetadata } from '@application/logbook/next-metadata';
import { type Grill, grillSchema } from '@domain/grills/grill';
import { markDeleted, type RecordFields } from '@domain/records/record';

/** Creates or replaces a grill. `buildFields` receives its latest version, if there is one. */
export function saveGrill(
  { logbook, services }: ApplicationCore,
  grillId: string,
  buildFields: (latestGrill: Grill | undefined) => RecordFields<Grill>,
): Promise<WriteResult> {
  return logbook.getState().writeRecords((records) => {
    const fields = buildFields(records.grills.get(grillId));
    const metadata = getNextMetadata(records, grillId, services.clock.getNow());
    return { grills: [grillSchema.parse({ ...fields, ...metadata })] };
  });
}

/** Moves every cook of one grill to another in one write. Fails when `toGrillId` is deleted. */
export function reassignCooks(
  { logbook, services }: ApplicationCore,
  fromGrillId: string,
  toGrillId: string,
): Promise<WriteResult> {
  return logbook.getState().writeRecords((records) => {
    if (!records.grills.has(toGrillId)) throw new Error(`No grill has toGrillId ${toGrillId}`);
    const now = services.clock.getNow();
    const cooks = [...records.cooks.values()]
      .filter((cook) => cook.grillId === fromGrillId)
      .map((cook) => createCookVersion(records, cook.id, { ...cook, grillId: toGrillId }, now));
    return { cooks };
  });
}

/** Fails while a cook refers to the grill. */
export function deleteGrill(
  { logbook, services }: ApplicationCore,
  grillId: string,
): Promise<WriteResult> {
  return logbook.getState().writeRecords((records) => {
    if (selectGrillUsage(records).has(grillId))
      throw new Error(`Cooks refer to grillId ${grillId}`);
    const grill = records.grills.get(grillId);
    return { grills: grill === undefined ? [] : [markDeleted(grill, services.clock.getNow())] };
  });
}
