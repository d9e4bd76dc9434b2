import type { WidgetPublisher } from '@domain/widgets/widget-publisher';

/** A browser has no widgets. The snapshot is stored where its developer tools can show it. */
export function createPreviewWidgetPublisher(): WidgetPublisher {
  return {
    async publishSnapshot(snapshot) {
      sessionStorage.setItem('widget-snapshot', JSON.stringify(snapshot));
    },
  };
}
