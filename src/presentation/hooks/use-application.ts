import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Application } from '@application/application';
import type { LogbookState } from '@application/logbook/logbook-store';
import type { SettingsState } from '@application/settings/settings-store';

import { useRequiredContext } from './use-required-context';

export const ApplicationContext = createContext<Application | null>(null);

export function useApplication(): Application {
  return useRequiredContext(ApplicationContext);
}

/** `selector` must return a stable reference for unchanged state. */
export function useLogbook<Value>(selector: (state: LogbookState) => Value): Value {
  return useStore(useApplication().logbook, selector);
}

export function useSettings<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useApplication().settings, selector);
}
