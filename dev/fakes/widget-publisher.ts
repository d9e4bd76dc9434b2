import type { WidgetPublisher } from '@domain/widgets/widget-publisher';

export function createPreviewWidgetPublisher(): WidgetPublisher {
  return {};
}
