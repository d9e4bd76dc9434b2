import { useEffect } from 'react';

import { startSyncScheduler } from '@application/sync/sync-scheduler';
import { useApplication } from '@presentation/hooks/use-application';

export function useSyncScheduler(): void {
  const application = useApplication();
  useEffect(() => startSyncScheduler(application, application.sync), [application]);
}
