import type { CookTimer } from '@domain/reminders/cook-timer';

import { useReminders } from './use-reminders';

export function useCookTimer(cookId: string): CookTimer | undefined {
  return useReminders(({ timers }) => timers.find((timer) => timer.cookId === cookId));
}
