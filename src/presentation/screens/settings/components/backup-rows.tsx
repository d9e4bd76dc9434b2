import { type ReactElement, useRef } from 'react';

import { GroupRow } from '@presentation/components/layout/row-group';
import { texts } from '@presentation/i18n';

import { useExport } from '../hooks/use-export';
import { useImport } from '../hooks/use-import';

export function BackupRows(): ReactElement {
  const runExport = useExport();
  const runImport = useImport();
  const isRunningRef = useRef(false);

  /** A second tap can land before the sheet or picker covers the row. */
  function runExclusively(runFlow: () => Promise<void>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void runFlow().finally(() => {
      isRunningRef.current = false;
    });
  }

  return (
    <>
      <GroupRow
        icon="share-outline"
        title={texts.backup.export.row}
        subtitle={texts.backup.export.hint}
        onPress={() => runExclusively(runExport)}
      />
      <GroupRow
        icon="download-outline"
        title={texts.backup.import.row}
        subtitle={texts.backup.import.hint}
        onPress={() => runExclusively(runImport)}
      />
    </>
  );
}
