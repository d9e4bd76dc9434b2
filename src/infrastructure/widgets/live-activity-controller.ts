import { millisecondsInHour } from 'date-fns/constants';
import type { LiveActivity, LiveActivityFactory } from 'expo-widgets';

import { LINK_URLS } from '@domain/links/link';
import type { CookingContent } from '@domain/widgets/widget-snapshot';

/** iOS ends an activity 8 hours after its start. Replacing an older one restarts that limit. */
const RENEWAL_AGE_MS = millisecondsInHour;

type Activity = LiveActivity<CookingContent>;

interface LiveActivityController {
  showContent: (content: CookingContent, now: Date) => Promise<void>;
  endActivities: () => Promise<void>;
}

async function dismissActivities(activities: Activity[]): Promise<void> {
  // `end` rejects for an activity that is already removed, which is the intended result.
  await Promise.allSettled(activities.map((activity) => activity.end('immediate')));
}

export function createLiveActivityController(
  factory: LiveActivityFactory<CookingContent>,
): LiveActivityController {
  let latest: { activity: Activity; startTime: number } | null = null;

  /** An expired activity stays on the lock screen for hours, but `getInstances` omits it. */
  function listVisibleActivities(): Activity[] {
    return [...factory.getInstances(), ...(latest === null ? [] : [latest.activity])];
  }

  /** Returns `false` when Live Activities are off in Settings or the app is in the background. */
  function startActivity(content: CookingContent, now: Date): boolean {
    try {
      // An activity's URL is fixed at its start, while the current cook can change.
      const activity = factory.start(content, LINK_URLS.currentCook);
      latest = { activity, startTime: now.getTime() };
      return true;
    } catch {
      return false;
    }
  }

  return {
    async showContent(content, now) {
      const runningActivities = factory.getInstances();
      const previousActivities = listVisibleActivities();
      const isRecent = latest !== null && now.getTime() - latest.startTime < RENEWAL_AGE_MS;
      const needsStart = runningActivities.length === 0 || !isRecent;

      if (needsStart && startActivity(content, now)) await dismissActivities(previousActivities);
      else await Promise.all(runningActivities.map((activity) => activity.update(content)));
    },

    async endActivities() {
      const activities = listVisibleActivities();
      latest = null;
      await dismissActivities(activities);
    },
  };
}
