/** Returns the content that a widget with `timeline` shows at `date`. */
export function getContentAt(timeline, date) {
  return timeline.findLast(({ startTime }) => startTime <= new Date(date).getTime()).content;
}

export function createFakeWidgetPublisher() {
  const publisher = {
    snapshots: [],
    isFailing: false,
    async publishSnapshot(snapshot) {
      if (publisher.isFailing) throw new Error('Cannot publish snapshot');
      publisher.snapshots.push(snapshot);
    },
    getNowCooking: () => publisher.snapshots.at(-1)?.nowCooking[0].content,
  };
  return publisher;
}
