/** Registers `listener` for URLs and returns the unsubscribe function. */
export type SubscribeToUrls = (listener: (url: string) => void) => () => void;

export interface LinkSource {
  /** First delivers, once, the link or quick action that arrived while nothing was subscribed. */
  subscribeToUrls: SubscribeToUrls;
}
