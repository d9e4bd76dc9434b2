import { AppState } from 'react-native';

import type { TaskScheduler } from '@domain/sync/cloud-ports';

/** Android pauses timers in the background, where a sync that waited for one would stall. */
function yieldToEventLoop(): Promise<void> {
  if (AppState.currentState === 'background') return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, 0);
    const subscription = AppState.addEventListener('change', finishWaiting);

    function finishWaiting(): void {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    }
  });
}

export function createTimerTaskScheduler(): TaskScheduler {
  return {
    scheduleTask(delayMs, task) {
      const timer = setTimeout(task, delayMs);
      return () => clearTimeout(timer);
    },
    yieldToEventLoop,
  };
}
