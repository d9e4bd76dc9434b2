import { shallow } from 'zustand/vanilla/shallow';

import type { ApplicationCore } from '@application/application-core';
import { selectOpenCooks } from '@application/logbook/logbook-selectors';
import {
  type NotificationTexts,
  type PlanInput,
  planNotifications,
} from '@domain/reminders/plan-notifications';
import { createTaskQueue } from '@domain/system/task-queue';

import { createNotificationReconciler } from './notification-reconciler';
import type { ReminderStore } from './reminder-store';

interface SchedulerContext extends ApplicationCore {
  reminders: ReminderStore;
}

interface SchedulerInput extends PlanInput {
  canSchedule: boolean;
  needsExactAlarmPermission: boolean;
}

function readInput({ logbook, settings, reminders }: SchedulerContext): SchedulerInput {
  const { remindersOn, ideasOn } = settings.getState();
  const { timers, permission, needsExactAlarmPermission } = reminders.getState();
  return {
    openCooks: selectOpenCooks(logbook.getState()),
    timers,
    remindersOn,
    ideasOn,
    canSchedule: permission === 'granted',
    needsExactAlarmPermission,
  };
}

/** Saving a completed cook replaces the `openCooks` array but none of its elements. */
function isSameInput(first: SchedulerInput, second: SchedulerInput): boolean {
  const { openCooks: firstCooks, ...firstFields } = first;
  const { openCooks: secondCooks, ...secondFields } = second;
  return shallow(firstFields, secondFields) && shallow(firstCooks, secondCooks);
}

/** Without this, a timer would resume when its completed cook is edited back to in progress. */
async function cancelOrphanedTimers({ logbook, reminders }: SchedulerContext): Promise<void> {
  for (const { cookId } of reminders.getState().timers) {
    if (logbook.getState().cooks.get(cookId)?.status !== 'in_progress') {
      await reminders.getState().cancelTimer(cookId);
    }
  }
}

/**
 * Keeps the system's pending notifications equal to the plan: now, after each relevant change and
 * on each foreground. Returns the function that stops it.
 */
export function startNotificationScheduler(
  context: SchedulerContext,
  createTexts: () => NotificationTexts,
): () => void {
  const { services, logbook, settings, reminders } = context;
  const reconciler = createNotificationReconciler(services.notifier, services.clock);
  const enqueueTask = createTaskQueue();
  let appliedInput: SchedulerInput | null = null;
  let isStopped = false;

  async function applyPlan(): Promise<void> {
    await cancelOrphanedTimers(context);
    const input = readInput(context);
    if (appliedInput?.needsExactAlarmPermission !== input.needsExactAlarmPermission) {
      // An alarm keeps the precision that was allowed when it was set.
      reconciler.clearCache();
    }
    appliedInput = input;
    await reconciler.reconcileNotifications({
      plan: planNotifications(input, createTexts(), services.clock.getNow()),
      openCookIds: new Set(input.openCooks.map(({ id }) => id)),
      canSchedule: input.canSchedule,
    });
  }

  function hasInputChanged(): boolean {
    // Until a refresh has loaded the timers, a plan would cancel their notifications.
    return appliedInput !== null && !isSameInput(appliedInput, readInput(context));
  }

  async function runAndReport(task: () => Promise<void>): Promise<void> {
    if (isStopped) return;
    const hasSchedulingFailed = await task().then(
      () => false,
      () => true,
    );
    reminders.setState({ hasSchedulingFailed });
  }

  async function refreshAndApplyPlan(): Promise<void> {
    await reminders.getState().refreshState();
    await applyPlan();
  }

  function handleForeground(): void {
    void enqueueTask(() => runAndReport(refreshAndApplyPlan));
  }

  function handleChange(): void {
    void enqueueTask(async () => {
      if (hasInputChanged()) await runAndReport(applyPlan);
    });
  }

  const unsubscribeFunctions = [
    logbook.subscribe(handleChange),
    settings.subscribe(handleChange),
    reminders.subscribe(handleChange),
    services.appLifecycle.subscribeToForeground(handleForeground),
  ];
  handleForeground();

  return () => {
    isStopped = true;
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
