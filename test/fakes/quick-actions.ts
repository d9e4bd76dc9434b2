import { createEventEmitter } from '@domain/system/event-emitter';

export function createFakeQuickActions() {
  const urlEvents = createEventEmitter();
  const quickActions = {
    actions: [],
    async setActions(actions) {
      quickActions.actions = actions;
    },
    subscribeToUrls: urlEvents.subscribe,
    chooseAction(title) {
      urlEvents.emit(quickActions.actions.find((action) => action.title === title).url);
    },
  };
  return quickActions;
}
