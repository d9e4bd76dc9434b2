import type { WidgetPublisher } from '@domain/widgets/widget-publisher';

export function createDeviceWidgetPublisher(): WidgetPublisher {
  return {};
}
