import { createApplication, loadApplication } from '@application/application';
import { SETTINGS_KEY } from '@application/settings/settings-store';
import { createDefaultSettings } from '@domain/settings/settings';
import { createShardedLogbookRepository } from '@infrastructure/storage/sharded-logbook-repository';

import { buildOwnerPhotos, TEST_NOW } from './builders';
import { createFakeAppIconSwitcher } from './fakes/app-icon-switcher';
import { createFakeBackupArchive } from './fakes/backup-archive';
import { createFakeCardCapture } from './fakes/card-capture';
import { createFakeCloudPorts } from './fakes/cloud-ports';
import { createFakeKeyValueStore } from './fakes/key-value-store';
import { createFakeLinkSource } from './fakes/link-source';
import { createFakeNotifier } from './fakes/notifier';
import { createFakePhotoPicker, createFakePhotoStore, createPhotoBytes } from './fakes/photo-fakes';
import { createFakeQuickActions } from './fakes/quick-actions';
import {
  createFakeAppLifecycle,
  createFakeAppShell,
  createFakeClock,
  createFakeFileSharer,
  createFakeHaptics,
  createFakeIdGenerator,
  createFakeLocaleProvider,
} from './fakes/system-fakes';
import { createFakeWidgetPublisher } from './fakes/widget-publisher';

/**
 * Creates the fakes of one phone, with `records` and `settings` already stored. Every listed photo
 * gets a record and a file. The tour is seen and the unit is °F unless the options say otherwise.
 */
export async function createTestServices({
  records = {},
  settings = {},
  now = TEST_NOW,
  locale = {},
  overrides = {},
} = {}) {
  const clock = overrides.clock ?? createFakeClock(now);
  const idGenerator = overrides.idGenerator ?? createFakeIdGenerator();
  const keyValueStore = overrides.keyValueStore ?? createFakeKeyValueStore();
  const services = {
    appIconSwitcher: createFakeAppIconSwitcher(),
    appLifecycle: createFakeAppLifecycle(),
    appShell: createFakeAppShell(),
    backupArchive: createFakeBackupArchive(),
    cardCapture: createFakeCardCapture(),
    clock,
    cloud: createFakeCloudPorts({ clock, idGenerator }),
    fileSharer: createFakeFileSharer(),
    haptics: createFakeHaptics(),
    idGenerator,
    keyValueStore,
    linkSource: createFakeLinkSource(),
    localeProvider: createFakeLocaleProvider(locale),
    logbookRepository: createShardedLogbookRepository(keyValueStore, idGenerator),
    notifier: createFakeNotifier({ clock }),
    photoPicker: createFakePhotoPicker(),
    photoStore: createFakePhotoStore(),
    quickActions: createFakeQuickActions(),
    widgetPublisher: createFakeWidgetPublisher(),
    ...overrides,
  };
  await storeRecords(services, records);
  await storeSettings(services, settings);
  return services;
}

async function storeRecords({ logbookRepository, photoStore }, records) {
  const owners = [...(records.cooks ?? []), ...(records.recipes ?? [])];
  const photos =
    records.photos ?? owners.filter((owner) => !owner.deleted).flatMap(buildOwnerPhotos);
  for (const { id } of photos) await photoStore.writePhotoBytes(id, createPhotoBytes(id));
  await logbookRepository.saveChanges({ ...records, photos });
}

function storeSettings({ keyValueStore, localeProvider }, settings) {
  const defaults = createDefaultSettings(localeProvider.getLocale().temperatureUnit);
  const storedSettings = { ...defaults, tourSeen: true, ...settings };
  return keyValueStore.setItems([[SETTINGS_KEY, JSON.stringify(storedSettings)]]);
}

/** Starts the stores on a phone's `services`, as a launch does. Call it again to relaunch. */
export async function launchApplication(services) {
  const logbookRepository = createShardedLogbookRepository(
    services.keyValueStore,
    services.idGenerator,
  );
  const application = createApplication({ ...services, logbookRepository });
  const result = await loadApplication(application);
  if (!result.ok) throw new Error(`loadApplication failed with ${result.error}`);
  return application;
}

/** Takes the options of `createTestServices`. */
export async function createTestApplication(options) {
  return launchApplication(await createTestServices(options));
}
