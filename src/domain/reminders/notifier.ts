export type Notifier = object;
