import { createContext } from 'react';

import type { PlatformComponents } from '@presentation/platform/platform-components';

import { useRequiredContext } from './use-required-context';

export const PlatformComponentsContext = createContext<PlatformComponents | null>(null);

export function usePlatformComponents(): PlatformComponents {
  return useRequiredContext(PlatformComponentsContext);
}
