import type { WidgetTimelineEntry } from 'expo-widgets';

import type { WidgetPublisher } from '@domain/widgets/widget-publisher';
import type { WidgetTimeline } from '@domain/widgets/widget-snapshot';

import { cookingActivity } from './layouts/cooking-activity';
import { grillStatsWidget } from './layouts/grill-stats-widget';
import { lockScreenWidget } from './layouts/lock-screen-widget';
import { nowCookingWidget } from './layouts/now-cooking-widget';
import { createLiveActivityController } from './live-activity-controller';

function convertTimeline<Content extends object>(
  timeline: WidgetTimeline<Content>,
  now: Date,
): WidgetTimelineEntry<Content>[] {
  return timeline.map(({ startTime, content }) => ({
    date: new Date(Math.max(startTime, now.getTime())),
    props: content,
  }));
}

export function createDeviceWidgetPublisher(): WidgetPublisher {
  const liveActivity = createLiveActivityController(cookingActivity);

  return {
    async publishSnapshot({ nowCooking, grillStats }, now) {
      nowCookingWidget.updateTimeline(convertTimeline(nowCooking, now));
      lockScreenWidget.updateTimeline(convertTimeline(nowCooking, now));
      grillStatsWidget.updateTimeline(convertTimeline(grillStats, now));

      const { content } = nowCooking[0];
      if (content.state === 'cooking') await liveActivity.showContent(content, now);
      else await liveActivity.endActivities();
    },
  };
}
