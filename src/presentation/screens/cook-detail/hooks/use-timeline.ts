import { useEffect, useState } from 'react';

import type { TimelineEntry } from '@domain/timeline/timeline-entry';
import { useLogbook } from '@presentation/hooks/use-application';

export interface Timeline {
  status: 'loading' | 'failed' | 'loaded';
  /** Oldest first. Empty until the timeline is loaded. */
  entries: readonly TimelineEntry[];
  retryLoad: () => void;
}

const NO_ENTRIES: readonly TimelineEntry[] = [];

export function useTimeline(cookId: string): Timeline {
  const entries = useLogbook((state) => state.timelines.get(cookId));
  const loadTimeline = useLogbook((state) => state.loadTimeline);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) void loadTimeline(cookId).then(({ ok }) => setHasFailed(!ok));
  }, [cookId, hasFailed, loadTimeline]);

  const pendingStatus = hasFailed ? 'failed' : 'loading';
  return {
    status: entries === undefined ? pendingStatus : 'loaded',
    entries: entries ?? NO_ENTRIES,
    retryLoad: () => setHasFailed(false),
  };
}
