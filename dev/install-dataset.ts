import { createSettingsStore } from '@application/settings/settings-store';
import type { Services } from '@domain/services';
import { createShardedLogbookRepository } from '@infrastructure/storage/sharded-logbook-repository';

import { createPreviewKeyValueStore } from './fakes/key-value-store';
import { createLargeDataset, createSampleDataset, type Dataset } from './sample-data/datasets';

const VISITED_KEY = 'emberlog-preview-visited';

const DATASET_FACTORIES = new Map([
  ['sample', createSampleDataset],
  ['large', createLargeDataset],
]);

/** Reloading must keep what the visitor has added since the reset. */
function removeDatasetParameter(): void {
  const url = new URL(window.location.href);
  url.searchParams.delete('dataset');
  window.history.replaceState(null, '', url);
}

async function storePictures({ photoStore }: Services, { pictureUris }: Dataset): Promise<void> {
  const writes = [...pictureUris].map(async ([photoId, uri]) => {
    const response = await fetch(uri);
    await photoStore.writePhotoBytes(photoId, new Uint8Array(await response.arrayBuffer()));
  });
  await Promise.all(writes);
}

/** Replaces the logbook with `datasetName`. Without one, only a first visit gets the sample. */
export async function installDataset(
  services: Services,
  datasetName: string | null,
): Promise<void> {
  if (datasetName === null && localStorage.getItem(VISITED_KEY) !== null) return;
  const { photoStore, clock, idGenerator, localeProvider } = services;
  // Its own store, so that `storage=full` applies to the app alone.
  const keyValueStore = createPreviewKeyValueStore(new URLSearchParams());

  localStorage.clear();
  await keyValueStore.removeItems(await keyValueStore.listKeys());
  await Promise.all((await photoStore.listPhotoIds()).map(photoStore.deletePhoto));

  const dataset = DATASET_FACTORIES.get(datasetName ?? 'sample')?.(clock.getNow());
  if (dataset !== undefined) {
    await storePictures(services, dataset);
    await createShardedLogbookRepository(keyValueStore, idGenerator).saveChanges(dataset.records);
    const settings = createSettingsStore(keyValueStore, localeProvider);
    await settings.getState().updateSettings({ tourSeen: true });
  }
  localStorage.setItem(VISITED_KEY, 'true');
  removeDatasetParameter();
}
