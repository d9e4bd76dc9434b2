import type { RecordType } from '@domain/backup/backup-problem';

import { formatCount } from '../format-count';
import { describeCause, RECORD_NOUNS } from './backup-problems';

const MAX_LISTED_NAME_COUNT = 3;

function joinWithAnd(parts: string[]): string {
  return parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}

/** "2 cooks and 1 photo" */
function formatCounts(counts: [RecordType, number][]): string {
  return joinWithAnd(counts.map(([type, count]) => formatCount(count, ...RECORD_NOUNS[type])));
}

function formatNames(names: string[]): string {
  const quotedNames = names.slice(0, MAX_LISTED_NAME_COUNT).map((name) => `“${name}”`);
  const otherCount = names.length - quotedNames.length;
  return joinWithAnd(otherCount > 0 ? [...quotedNames, `${otherCount} more`] : quotedNames);
}

export const backup = {
  export: {
    row: 'Export',
    hint: 'Save everything as one file, photos too',
    progress: 'Packing your logbook',
    failed: "Couldn't export",
    missingPhotos: {
      title: (count: number) => `${formatCount(count, 'photo')} left out`,
      message:
        "The export has everything else. Photos that aren't on this phone can't go in, so export again once they have synced.",
    },
  },
  import: {
    row: 'Import',
    hint: 'Add a file you exported before',
    progress: 'Importing your logbook',
    refused: "This file can't be imported",
    failed: "Couldn't finish the import",
    unchanged: 'Nothing was changed',
    interrupted: 'Nothing you had was lost',
    importAgain: 'Import again to finish',
    chooseAnother: 'Choose another file',
  },
  progress: {
    message: 'Keep Emberlog open until it finishes.',
    percent: (percent: number) => `${percent}%`,
  },
  report: {
    title: 'Import complete',
    unchangedTitle: 'Nothing new to import',
    sectionTitle: 'In this file',
    emptyFile: 'This file holds an empty logbook.',
    skippedHint: 'Skipped: this phone has the same or a later version.',
    recordTypes: {
      cooks: 'Cooks',
      grills: 'Grills',
      recipes: 'Recipes',
      photos: 'Photos',
      entries: 'Timeline entries',
    },
    counts: {
      addedCount: (count: number) => `${count} added`,
      updatedCount: (count: number) => `${count} updated`,
      deletedCount: (count: number) => `${count} deleted`,
      skippedCount: (count: number) => `${count} skipped`,
    },
  },
  restore: {
    title: (counts: [RecordType, number][]) => `${formatCounts(counts)} deleted since this export`,
    message: (names: string[]) =>
      names.length === 0
        ? 'Restore to put the timeline back as it was.'
        : `Bring back ${formatNames(names)}? Photos and timelines come back too.`,
    confirm: 'Restore',
    decline: 'Keep deleted',
    progress: 'Restoring',
    done: (counts: [RecordType, number][]) =>
      counts.length === 0 ? 'Already restored' : `Restored ${formatCounts(counts)}`,
  },
  describeCause,
};
