import {
  importBackup,
  type ImportOutcome,
  pickBackup,
  type RestoreOffer,
} from '@application/backup/import-backup';
import type { BackupProblem } from '@domain/backup/backup-problem';
import { hasChanges, listCounts } from '@domain/backup/import-report';
import { Button } from '@presentation/components/controls/button';
import { Notice } from '@presentation/components/feedback/notice';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { useApplication } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';

import { useProgressSheet } from './use-progress-sheet';
import { ImportSummary } from '../components/import-summary';

/** Problems of this phone, which the same file can get past on a second try. */
const PHONE_PROBLEM_CODES: BackupProblem['code'][] = ['no_space', 'read_failed', 'write_failed'];

/** Returns the flow from the tap on Import to its report and the offer to restore. */
export function useImport(): () => Promise<void> {
  const application = useApplication();
  const { openSheet, showToast } = useOverlays();
  const runWithProgress = useProgressSheet();
  const { import: importTexts, report: reportTexts, restore: restoreTexts } = texts.backup;

  /** Resolves to whether the user asks for the picker again. */
  async function showProblem(problem: BackupProblem): Promise<boolean> {
    if (problem.code === 'cancelled') return false;
    const isPhoneProblem = PHONE_PROBLEM_CODES.includes(problem.code);
    const shouldRetry = await openSheet<boolean>({
      title: isPhoneProblem ? importTexts.failed : importTexts.refused,
      renderContent: (closeSheet) => (
        <>
          <Notice
            tone="danger"
            icon="alert-circle-outline"
            title={isPhoneProblem ? importTexts.interrupted : importTexts.unchanged}
            message={texts.backup.describeCause(problem)}
          />
          <Button
            label={isPhoneProblem ? importTexts.importAgain : importTexts.chooseAnother}
            onPress={() => closeSheet(true)}
          />
          <Button variant="outline" label={texts.common.cancel} onPress={() => closeSheet(false)} />
        </>
      ),
    });
    return shouldRetry === true;
  }

  async function restoreRecords(offer: RestoreOffer): Promise<BackupProblem | null> {
    const result = await runWithProgress(restoreTexts.progress, offer.restoreRecords);
    if (!result.ok) return result.error;
    showToast({ message: restoreTexts.done(listCounts(result.value, 'addedCount')) });
    return null;
  }

  async function showOutcome(outcome: ImportOutcome): Promise<BackupProblem | null> {
    const { report, restoreOffer } = outcome;
    const shouldRestore = await openSheet<boolean>({
      title: hasChanges(report) ? reportTexts.title : reportTexts.unchangedTitle,
      renderContent: (closeSheet) => <ImportSummary {...outcome} onClose={closeSheet} />,
    });
    if (restoreOffer !== null && shouldRestore === true) return restoreRecords(restoreOffer);
    restoreOffer?.decline();
    return null;
  }

  /** Resolves to the problem that stopped the import, if one did. */
  async function importFile(): Promise<BackupProblem | null> {
    const pickResult = await pickBackup(application);
    if (!pickResult.ok) return pickResult.error;
    const reader = pickResult.value;
    if (reader === null) return null;

    const result = await runWithProgress(importTexts.progress, (task) =>
      importBackup(application, reader, task),
    );
    return result.ok ? showOutcome(result.value) : result.error;
  }

  return async () => {
    let problem = await importFile();
    while (problem !== null && (await showProblem(problem))) problem = await importFile();
  };
}
