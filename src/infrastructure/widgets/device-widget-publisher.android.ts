import type { WidgetPublisher } from '@domain/widgets/widget-publisher';
import { emberlogWidgets } from '@modules/emberlog-widgets';

export function createDeviceWidgetPublisher(): WidgetPublisher {
  return {
    publishSnapshot: (snapshot) => emberlogWidgets.publishSnapshot(JSON.stringify(snapshot)),
  };
}
