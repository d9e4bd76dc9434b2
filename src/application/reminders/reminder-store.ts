import { addMinutes } from 'date-fns/addMinutes';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApplicationCore } from '@application/application-core';
import type { WriteResult } from '@application/logbook/logbook-store';
import { createStoredValue } from '@application/storage/stored-value';
import { type CookTimer, cookTimerSchema } from '@domain/reminders/cook-timer';
import type { NotificationPermission } from '@domain/reminders/notifier';
import { createFailure, createSuccess } from '@domain/result';
import { createTaskQueue } from '@domain/system/task-queue';

const TIMERS_KEY = 'cook-timers';

export interface ReminderState {
  /** `null` until the system has answered. */
  permission: NotificationPermission | null;
  /** Whether the permission is known to be missing while no prompt is showing. */
  isBlocked: boolean;
  needsExactAlarmPermission: boolean;
  timers: readonly CookTimer[];
  /** Whether the latest attempt to schedule notifications failed. */
  hasSchedulingFailed: boolean;
  /** Reads both permissions and, the first time, the stored timers. Rejects when a read fails. */
  refreshState: () => Promise<void>;
  /** Shows the system prompt if it still can. Call it on a user action only. */
  requestPermission: () => Promise<void>;
  /** Replaces the cook's timer. State changes only after storage has. */
  startTimer: (cookId: string, minutes: number) => Promise<WriteResult>;
  cancelTimer: (cookId: string) => Promise<WriteResult>;
}

export type ReminderStore = StoreApi<ReminderState>;

export function createReminderStore({ services }: ApplicationCore): ReminderStore {
  const { clock, keyValueStore, notifier } = services;
  const storedTimers = createStoredValue(keyValueStore, TIMERS_KEY, z.array(cookTimerSchema));
  const enqueueTask = createTaskQueue();
  let areTimersLoaded = false;

  return createStore<ReminderState>((set, get) => {
    async function loadTimers(): Promise<void> {
      if (areTimersLoaded) return;
      const timers = await storedTimers.readValue();
      areTimersLoaded = true;
      if (timers !== null) set({ timers });
    }

    function replaceTimers(cookId: string, cookTimers: CookTimer[]): Promise<WriteResult> {
      return enqueueTask(async () => {
        await loadTimers();
        const timers = [...get().timers.filter((timer) => timer.cookId !== cookId), ...cookTimers];
        await storedTimers.writeValue(timers);
        set({ timers });
      }).then(createSuccess, () => createFailure('write_failed'));
    }

    return {
      permission: null,
      isBlocked: false,
      needsExactAlarmPermission: false,
      timers: [],
      hasSchedulingFailed: false,

      async refreshState() {
        const [permission, needsExactAlarmPermission] = await Promise.all([
          notifier.getPermission(),
          notifier.needsExactAlarmPermission(),
          enqueueTask(loadTimers),
        ]);
        set({ permission, isBlocked: permission !== 'granted', needsExactAlarmPermission });
      },

      async requestPermission() {
        if (get().permission === 'undetermined') set({ isBlocked: false });
        // A failed request leads to the same remedy as a refusal: the system settings.
        const permission = await notifier.requestPermission().catch(() => 'denied' as const);
        set({ permission, isBlocked: permission !== 'granted' });
      },

      startTimer: (cookId, minutes) =>
        replaceTimers(cookId, [
          { cookId, fireAt: addMinutes(clock.getNow(), minutes).toISOString() },
        ]),

      cancelTimer: (cookId) => replaceTimers(cookId, []),
    };
  });
}
