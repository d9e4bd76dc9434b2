import type { WidgetPublisher } from '@domain/widgets/widget-publisher';

/** Implemented in the `.ios.ts` and `.android.ts` files of the same name. */
export function createDeviceWidgetPublisher(): WidgetPublisher;
