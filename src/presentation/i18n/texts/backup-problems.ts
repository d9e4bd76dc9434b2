import { BACKUP_LIMITS } from '@domain/backup/backup-limits';
import type {
  BackupProblem,
  InvalidRecord,
  LimitName,
  RecordType,
} from '@domain/backup/backup-problem';
import type { Cook } from '@domain/cooks/cook';
import type { Grill } from '@domain/grills/grill';
import type { Photo } from '@domain/photos/photo';
import type { Recipe } from '@domain/recipes/recipe';
import type { TimelineEntry } from '@domain/timeline/timeline-entry';

export const RECORD_NOUNS: Record<RecordType, [singular: string, plural: string]> = {
  cooks: ['cook', 'cooks'],
  grills: ['grill', 'grills'],
  recipes: ['recipe', 'recipes'],
  photos: ['photo', 'photos'],
  entries: ['timeline entry', 'timeline entries'],
};

type FieldName = keyof Cook | keyof Grill | keyof Photo | keyof Recipe | keyof TimelineEntry;

/** A field that is not here has a name that users already know, such as "title". */
const FIELD_LABELS: Partial<Record<string, string>> = {
  ambientTempC: 'ambient temperature',
  areaCm2: 'grilling area',
  brandId: 'brand',
  burners: 'number of burners',
  cookId: 'cook',
  cookMin: 'cook time',
  createdAt: 'creation date',
  deleted: '“deleted” mark',
  endAt: 'end time',
  grillId: 'grill',
  id: 'ID',
  ingredients: 'ingredient list',
  localUri: 'file name',
  meatTempC: 'meat temperature',
  nextTimeNote: '“Next time” note',
  notes: 'note',
  occurredAt: 'time',
  ownerId: 'cook or recipe',
  ownerType: 'cook or recipe',
  photoIds: 'photo list',
  pitTempC: 'pit temperature',
  plannedAt: 'planned time',
  portable: '“portable” mark',
  prepMin: 'prep time',
  proteins: 'protein list',
  purchaseDate: 'purchase date',
  reachedTempC: 'reached temperature',
  recipeId: 'recipe',
  servings: 'number of servings',
  sourceCookId: 'earlier cook',
  startAt: 'start time',
  steps: 'step list',
  targetCoreTempC: 'target core temperature',
  targetTempC: 'target temperature',
  updatedAt: 'date of last change',
  weightKg: 'weight',
} satisfies Partial<Record<FieldName, string>>;

function formatGrouped(value: number): string {
  return new Intl.NumberFormat('en').format(value);
}

function formatByteCount(byteCount: number): string {
  const megabytes = Math.ceil(byteCount / 1_000_000);
  return megabytes < 1000 ? `${megabytes} MB` : `${Math.ceil(megabytes / 100) / 10} GB`;
}

function describeRecord({ recordType, index, name }: InvalidRecord): string {
  const [noun] = RECORD_NOUNS[recordType];
  if (name === null) return `${noun} number ${index + 1}`;
  const isOwned = recordType === 'photos' || recordType === 'entries';
  return isOwned ? `a ${noun} of “${name}”` : `the ${noun} “${name}”`;
}

function describeInvalidRecord(record: InvalidRecord): string {
  const { field } = record;
  if (field === null) return `Emberlog can't read ${describeRecord(record)}.`;
  return `The ${FIELD_LABELS[field] ?? field} of ${describeRecord(record)} is missing or isn't valid.`;
}

function describeLimit(limitName: LimitName): string {
  const limit = BACKUP_LIMITS[limitName];
  if (limitName === 'totalByteCount') return `${formatByteCount(limit)} in all`;
  if (limitName === 'dataByteCount') return `${formatByteCount(limit)} of text`;
  if (limitName === 'photoByteCount') return `${formatByteCount(limit)} for one photo`;
  const noun = limitName === 'fileCount' ? 'files' : RECORD_NOUNS[limitName][1];
  return `${formatGrouped(limit)} ${noun}`;
}

const PLAIN_CAUSES = {
  cancelled: 'It was cancelled.',
  not_zip: "It isn't a zip file, or it was cut short. Choose the zip that Emberlog exported.",
  encrypted: 'It has a password. Zip it again without one.',
  unsafe_path: 'It holds a file that points outside the zip.',
  damaged_zip: 'The zip is damaged. Download or export it again.',
  data_missing: "There's no logbook in this zip: data.json is missing.",
  several_backups: 'It holds more than one logbook. Zip each one on its own.',
  data_unreadable:
    "Its data.json is damaged or cut short. If you edited it, check it's saved as JSON in UTF-8.",
  newer_version: 'A newer version of Emberlog made it. Update the app, then try again.',
  unknown_version: "Its data.json doesn't have a version that Emberlog knows.",
  invalid_settings: "Its temperature unit isn't °C or °F.",
  file_unavailable: "It couldn't be opened. If it's in a cloud drive, download it first.",
  read_failed: "Part of this phone's logbook couldn't be read. Restart Emberlog and try again.",
  write_failed: "Emberlog couldn't save to this phone. Free up some space.",
  share_failed: "The share sheet didn't open. Try again.",
};

export function describeCause(problem: BackupProblem): string {
  if (problem.code === 'invalid_record') return describeInvalidRecord(problem);
  if (problem.code === 'list_missing') {
    return `Its list of ${RECORD_NOUNS[problem.recordType][1]} is missing.`;
  }
  if (problem.code === 'photo_missing') {
    const owner = problem.ownerName === null ? '' : ` of “${problem.ownerName}”`;
    return `A photo${owner} is missing from the zip: ${problem.path}`;
  }
  if (problem.code === 'limit_exceeded') {
    return `It's over the limit of ${describeLimit(problem.limitName)}.`;
  }
  if (problem.code === 'no_space') {
    return `This phone needs at least ${formatByteCount(problem.missingByteCount)} more free space.`;
  }
  return PLAIN_CAUSES[problem.code];
}
