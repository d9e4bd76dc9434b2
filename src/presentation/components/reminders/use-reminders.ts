import { useStore } from 'zustand';

import type { ReminderState } from '@application/reminders/reminder-store';
import { useApplication } from '@presentation/hooks/use-application';

export function useReminders<Value>(selector: (state: ReminderState) => Value): Value {
  return useStore(useApplication().reminders, selector);
}
