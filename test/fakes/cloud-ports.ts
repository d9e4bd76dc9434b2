import {
  createMemoryCloudPorts,
  createMemoryContainer,
  createMemoryDeviceState,
} from '@dev/fakes/memory-cloud';

/** Runs no task until a test calls `advanceTime`, so no sync starts by itself. */
function createFakeTaskScheduler() {
  let elapsedMs = 0;
  const scheduler = {
    tasks: new Set(),
    yieldCount: 0,
    scheduleTask(delayMs, runTask) {
      const task = { dueMs: elapsedMs + delayMs, runTask };
      scheduler.tasks.add(task);
      return () => scheduler.tasks.delete(task);
    },
    async yieldToEventLoop() {
      scheduler.yieldCount += 1;
    },
    advanceTime(durationMs) {
      elapsedMs += durationMs;
      for (const task of [...scheduler.tasks].filter(({ dueMs }) => dueMs <= elapsedMs)) {
        scheduler.tasks.delete(task);
        task.runTask();
      }
    },
  };
  return scheduler;
}

/** An iPhone, or with `backupContainer` an Android phone whose sync folder is `container`. */
export function createFakeCloudPorts({
  idGenerator,
  container = createMemoryContainer(),
  backupContainer = null,
}) {
  const ports = createMemoryCloudPorts({
    container,
    backupContainer,
    deviceState: createMemoryDeviceState(),
    idGenerator,
    taskScheduler: createFakeTaskScheduler(),
  });
  return { ...ports, container, backupContainer };
}
