import type { ApplicationCore } from '@application/application-core';
import type { LogbookRecords } from '@application/logbook/logbook-records';
import { selectCurrentCook, selectOpenCooks } from '@application/logbook/logbook-selectors';
import { createTaskQueue } from '@domain/system/task-queue';
import { findLatestTemperature } from '@domain/timeline/timeline-entry';
import {
  buildWidgetSnapshot,
  type WidgetLocalization,
  type WidgetRecords,
} from '@domain/widgets/build-widget-snapshot';

function selectWidgetRecords(records: LogbookRecords): WidgetRecords {
  const currentCook = selectCurrentCook(records);
  const entries = currentCook === undefined ? undefined : records.timelines.get(currentCook.id);
  return {
    cooks: records.sortedCooks,
    grills: records.grills,
    openCooks: selectOpenCooks(records),
    currentCook,
    meatTempC: findLatestTemperature(entries ?? [], 'meatTempC'),
  };
}

/**
 * Publishes the widget snapshot now, after each write that changes it, and on each foreground.
 * Returns the function that stops the updates. Restart them when `localization` changes.
 */
export function startWidgetUpdates(
  { logbook, services }: ApplicationCore,
  localization: WidgetLocalization,
): () => void {
  const enqueueTask = createTaskQueue();
  let publishedJson: string | null = null;
  let isStopped = false;

  async function publishChangedSnapshot(): Promise<void> {
    const currentCook = selectCurrentCook(logbook.getState());
    // After a failed read the snapshot has no meat reading, and the next update reads again.
    if (currentCook !== undefined) await logbook.getState().loadTimeline(currentCook.id);
    if (isStopped) return;

    const now = services.clock.getNow();
    const records = selectWidgetRecords(logbook.getState());
    const snapshot = buildWidgetSnapshot(records, now, localization);
    const json = JSON.stringify(snapshot);
    if (json === publishedJson) return;
    publishedJson = json;
    await services.widgetPublisher.publishSnapshot(snapshot, now);
  }

  function scheduleUpdate(): void {
    enqueueTask(publishChangedSnapshot).catch(() => {
      // The next write or foreground retries.
      publishedJson = null;
    });
  }

  const unsubscribeFromLogbook = logbook.subscribe((state, previousState) => {
    const hasChanged =
      state.cooks !== previousState.cooks ||
      state.grills !== previousState.grills ||
      state.timelines !== previousState.timelines;
    if (hasChanged) scheduleUpdate();
  });
  const unsubscribeFromForeground = services.appLifecycle.subscribeToForeground(() => {
    // The system may have ended the lock-screen timer, so an unchanged snapshot is published too.
    publishedJson = null;
    scheduleUpdate();
  });
  scheduleUpdate();

  return () => {
    isStopped = true;
    unsubscribeFromLogbook();
    unsubscribeFromForeground();
  };
}
