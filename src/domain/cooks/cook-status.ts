import { max } from 'date-fns/max';

import type { Cook } from './cook';

type CookProgress = Pick<Cook, 'status' | 'startAt' | 'endAt'>;

export function startCook<Fields extends CookProgress>(cook: Fields, now: Date): Fields {
  return {
    ...cook,
    status: 'in_progress',
    startAt: cook.startAt ?? now.toISOString(),
    endAt: null,
  };
}

export function completeCook<Fields extends CookProgress>(cook: Fields, now: Date): Fields {
  const startAt = cook.startAt ?? cook.endAt ?? now.toISOString();
  // startAt can be later than now when a phone with a fast clock wrote it.
  const endAt = cook.endAt ?? max([now, startAt]).toISOString();
  return { ...cook, status: 'completed', startAt, endAt };
}
