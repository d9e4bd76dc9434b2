import type { LogbookStore } from './logbook-store';

/** Call it after a failed batch: part of it can be stored, and a retry would skip that part. */
export async function reloadLogbook(logbook: LogbookStore): Promise<void> {
  const { timelines, loadLogbook, loadTimeline } = logbook.getState();
  await Promise.allSettled([loadLogbook(), ...[...timelines.keys()].map(loadTimeline)]);
}
