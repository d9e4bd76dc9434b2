export type WidgetPublisher = object;
