import type { ReactElement } from 'react';

import { GroupRow } from '@presentation/components/layout/row-group';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { useApplication } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';

import { SyncStatusRows } from './sync-status-rows';
import { SyncWarning } from './sync-warning';
import { useFolderActions } from '../hooks/use-folder-actions';
import { useSyncProblem, useSyncState } from '../hooks/use-sync-state';

function ICloudRows(): ReactElement {
  const { showMessage } = useOverlays();
  const { title, details } = texts.sync.icloud;
  return (
    <SyncStatusRows
      kind="icloud"
      title={title}
      onPress={() => showMessage({ title, message: details })}
    />
  );
}

/** Shows no time: Android does not tell an app when its backup ran. */
function DeviceBackupRows(): ReactElement {
  const { showMessage } = useOverlays();
  const problem = useSyncProblem('device_backup');
  const { title, summary, details } = texts.sync.backup;
  return (
    <>
      <GroupRow
        icon="shield-outline"
        title={title}
        subtitle={summary}
        onPress={() => showMessage({ title, message: details })}
      />
      {problem !== null && <SyncWarning kind="device_backup" problem={problem} />}
    </>
  );
}

function FolderRows(): ReactElement {
  const folder = useSyncState((state) => state.folder);
  const { offerFolder, openFolderMenu } = useFolderActions();
  if (folder === null) {
    const { choose, chooseSummary } = texts.sync.folder;
    return (
      <GroupRow
        icon="folder-open-outline"
        title={choose}
        subtitle={chooseSummary}
        onPress={offerFolder}
      />
    );
  }
  const title = texts.sync.folder.title(folder.name);
  return <SyncStatusRows kind="folder" title={title} onPress={() => openFolderMenu(title)} />;
}

export function SyncRows(): ReactElement {
  if (useApplication().services.cloud.defaultDestination.kind === 'icloud') return <ICloudRows />;
  return (
    <>
      <DeviceBackupRows />
      <FolderRows />
    </>
  );
}
