import type { ReactElement } from 'react';

import type { ImportOutcome } from '@application/backup/import-backup';
import type { RecordType } from '@domain/backup/backup-problem';
import {
  type ChangeCounts,
  listCounts,
  REPORT_ORDER,
  sumCounts,
} from '@domain/backup/import-report';
import type { IconName } from '@presentation/components/art/icon';
import { Button } from '@presentation/components/controls/button';
import { Notice } from '@presentation/components/feedback/notice';
import { GroupRow, RowGroup } from '@presentation/components/layout/row-group';
import { SectionHeader } from '@presentation/components/text/section-header';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';

const ICONS: Record<RecordType, IconName> = {
  cooks: 'flame-outline',
  grills: { material: 'grill-outline' },
  recipes: 'book-outline',
  photos: 'image-outline',
  entries: 'time-outline',
};

const COUNT_NAMES = ['addedCount', 'updatedCount', 'deletedCount', 'skippedCount'] as const;

/** "12 added · 3 skipped", or an empty text when every count is zero. */
function formatCounts(counts: ChangeCounts): string {
  return COUNT_NAMES.filter((name) => counts[name] > 0)
    .map((name) => texts.backup.report.counts[name](counts[name]))
    .join(' · ');
}

interface ImportSummaryProps extends ImportOutcome {
  onClose: (shouldRestore: boolean) => void;
}

export function ImportSummary({ report, restoreOffer, onClose }: ImportSummaryProps): ReactElement {
  const { report: reportTexts, restore: restoreTexts } = texts.backup;
  const recordTypes = REPORT_ORDER.filter((type) => formatCounts(report[type]) !== '');

  return (
    <>
      {restoreOffer !== null && (
        <>
          <Notice
            icon="arrow-undo-outline"
            title={restoreTexts.title(listCounts(report, 'restorableCount'))}
            message={restoreTexts.message(restoreOffer.names)}
          />
          <Button label={restoreTexts.confirm} onPress={() => onClose(true)} />
          <Button variant="outline" label={restoreTexts.decline} onPress={() => onClose(false)} />
          <SectionHeader title={reportTexts.sectionTitle} />
        </>
      )}
      {recordTypes.length === 0 ? (
        <Text color="textMuted">{reportTexts.emptyFile}</Text>
      ) : (
        <RowGroup>
          {recordTypes.map((type) => (
            <GroupRow
              key={type}
              icon={ICONS[type]}
              title={reportTexts.recordTypes[type]}
              subtitle={formatCounts(report[type])}
            />
          ))}
        </RowGroup>
      )}
      {restoreOffer === null && sumCounts(report, 'skippedCount') > 0 && (
        <Text variant="caption" color="textMuted">
          {reportTexts.skippedHint}
        </Text>
      )}
      {restoreOffer === null && <Button label={texts.common.done} onPress={() => onClose(false)} />}
    </>
  );
}
