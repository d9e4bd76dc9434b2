import { createShardedLogbookRepository } from '@infrastructure/storage/sharded-logbook-repository';
import { createAppLifecycle, createSystemClock } from '@infrastructure/system/system-adapters';
import type { AppServices } from '@presentation/app/app';

import { createPreviewAppIconSwitcher } from './fakes/app-icon-switcher';
import { createPreviewBackupArchive } from './fakes/backup-archive';
import { createPreviewCardCapture } from './fakes/card-capture';
import { createPreviewCloudPorts } from './fakes/cloud-ports';
import { PreviewDateTimePicker } from './fakes/date-time-picker';
import { createPreviewKeyValueStore } from './fakes/key-value-store';
import { createPreviewLinkSource } from './fakes/link-source';
import { createPreviewNotifier } from './fakes/notifier';
import { PreviewPager } from './fakes/pager';
import { createPreviewPhotoPicker } from './fakes/photo-picker';
import { createPreviewPhotoStore } from './fakes/photo-store';
import { createPreviewQuickActions } from './fakes/quick-actions';
import { PreviewSafeAreaProvider } from './fakes/safe-area-provider';
import {
  createPreviewAppShell,
  createPreviewFileSharer,
  createPreviewHaptics,
  createPreviewIdGenerator,
  createPreviewLocaleProvider,
} from './fakes/system';
import { createPreviewWidgetPublisher } from './fakes/widget-publisher';
import { installDataset } from './install-dataset';

export async function createPreviewServices(query: URLSearchParams): Promise<AppServices> {
  const clock = createSystemClock();
  const idGenerator = createPreviewIdGenerator();
  const keyValueStore = createPreviewKeyValueStore(query);

  const services: AppServices = {
    appIconSwitcher: createPreviewAppIconSwitcher(),
    appLifecycle: createAppLifecycle(),
    appShell: createPreviewAppShell(),
    backupArchive: createPreviewBackupArchive(),
    cardCapture: createPreviewCardCapture(),
    clock,
    cloud: createPreviewCloudPorts({ clock, idGenerator, query }),
    fileSharer: createPreviewFileSharer(),
    haptics: createPreviewHaptics(),
    idGenerator,
    keyValueStore,
    linkSource: createPreviewLinkSource(),
    localeProvider: createPreviewLocaleProvider(),
    logbookRepository: createShardedLogbookRepository(keyValueStore, idGenerator),
    notifier: createPreviewNotifier({ clock, query }),
    photoPicker: createPreviewPhotoPicker(query),
    photoStore: createPreviewPhotoStore(),
    quickActions: createPreviewQuickActions(),
    widgetPublisher: createPreviewWidgetPublisher(),
    components: {
      DateTimePicker: PreviewDateTimePicker,
      Pager: PreviewPager,
      SafeAreaProvider: PreviewSafeAreaProvider,
    },
    fontScale: Number(query.get('fontScale') ?? 1),
  };
  await installDataset(services, query.get('dataset'));
  return services;
}
