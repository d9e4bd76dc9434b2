import { cookSchema } from '@domain/cooks/cook';
import { grillSchema } from '@domain/grills/grill';
import { photoSchema } from '@domain/photos/photo';
import { recipeSchema } from '@domain/recipes/recipe';
import { timelineEntrySchema } from '@domain/timeline/timeline-entry';

/** Wednesday 14 July 2027, 12:00 in New York, the time zone of every Jest test. */
export const TEST_NOW = new Date('2027-07-14T16:00:00.000Z');

let idCount = 0;

export function createTestId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${idCount.toString(16).padStart(12, '0')}`;
}

/** The id of `buildGrill()` and the `grillId` of `buildCook()`. */
export const DEFAULT_GRILL_ID = createTestId();

export function getInstantFromNow(minutes) {
  return new Date(TEST_NOW.getTime() + minutes * 60_000).toISOString();
}

function buildMetadata() {
  const createdAt = '2027-01-01T00:00:00.000Z';
  return { id: createTestId(), createdAt, updatedAt: createdAt, deleted: false };
}

export function buildGrill(fields = {}) {
  return grillSchema.parse({
    ...buildMetadata(),
    id: DEFAULT_GRILL_ID,
    name: 'Backyard kettle',
    ...fields,
  });
}

const DEFAULT_INSTANTS = {
  planned: { plannedAt: getInstantFromNow(25 * 60) },
  in_progress: { startAt: getInstantFromNow(-120) },
  completed: { startAt: getInstantFromNow(-25 * 60), endAt: getInstantFromNow(-24 * 60) },
};

/** Builds a completed cook unless `fields.status` differs, with instants that suit the status. */
export function buildCook({ status = 'completed', ...fields } = {}) {
  return cookSchema.parse({
    ...buildMetadata(),
    title: 'Texas brisket',
    grillId: DEFAULT_GRILL_ID,
    status,
    ...DEFAULT_INSTANTS[status],
    ...fields,
  });
}

export function buildRecipe(fields = {}) {
  return recipeSchema.parse({ ...buildMetadata(), name: 'Jerk wings', ...fields });
}

export function buildEntry(fields) {
  return timelineEntrySchema.parse({
    ...buildMetadata(),
    kind: 'reading',
    occurredAt: getInstantFromNow(-60),
    ...fields,
  });
}

function buildPhoto(fields) {
  const size = { width: 2048, height: 1536 };
  return photoSchema.parse({
    ...buildMetadata(),
    ownerType: 'cook',
    localUri: '',
    ...size,
    ...fields,
  });
}

/** Builds the photo records that the `photoIds` of `owner` name. */
export function buildOwnerPhotos(owner) {
  const ownerType = 'title' in owner ? 'cook' : 'recipe';
  return owner.photoIds.map((id) => buildPhoto({ id, ownerType, ownerId: owner.id }));
}

export function buildRecordSet(records = {}) {
  return { grills: [], cooks: [], recipes: [], photos: [], entries: [], ...records };
}
