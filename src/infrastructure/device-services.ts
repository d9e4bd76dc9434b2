import type { Services } from '@domain/services';

import { createZipBackupArchive } from './backup/zip-backup-archive';
import { createDeviceAppIconSwitcher } from './icons/device-app-icon-switcher';
import { createExpoLinkSource } from './links/expo-link-source';
import { createExpoQuickActions } from './links/expo-quick-actions';
import { createExpoPhotoPicker } from './photos/expo-photo-picker';
import { createFilePhotoStore } from './photos/file-photo-store';
import { createExpoNotifier } from './reminders/expo-notifier';
import { createViewShotCardCapture } from './share/view-shot-card-capture';
import { createAsyncStorageKeyValueStore } from './storage/async-storage-key-value-store';
import { createShardedLogbookRepository } from './storage/sharded-logbook-repository';
import { createDeviceCloudPorts } from './sync/device-cloud-ports';
import { createExpoFileSharer } from './system/expo-file-sharer';
import {
  createAppLifecycle,
  createExpoAppShell,
  createExpoHaptics,
  createExpoLocaleProvider,
  createSystemClock,
  createUuidGenerator,
} from './system/system-adapters';
import { createDeviceWidgetPublisher } from './widgets/device-widget-publisher';

export function createDeviceServices(): Services {
  const idGenerator = createUuidGenerator();
  const keyValueStore = createAsyncStorageKeyValueStore();

  return {
    appIconSwitcher: createDeviceAppIconSwitcher(),
    appLifecycle: createAppLifecycle(),
    appShell: createExpoAppShell(),
    backupArchive: createZipBackupArchive(),
    cardCapture: createViewShotCardCapture(),
    clock: createSystemClock(),
    cloud: createDeviceCloudPorts({ idGenerator }),
    fileSharer: createExpoFileSharer(),
    haptics: createExpoHaptics(),
    idGenerator,
    keyValueStore,
    linkSource: createExpoLinkSource(),
    localeProvider: createExpoLocaleProvider(),
    logbookRepository: createShardedLogbookRepository(keyValueStore, idGenerator),
    notifier: createExpoNotifier(),
    photoPicker: createExpoPhotoPicker(),
    photoStore: createFilePhotoStore(),
    quickActions: createExpoQuickActions(),
    widgetPublisher: createDeviceWidgetPublisher(),
  };
}
