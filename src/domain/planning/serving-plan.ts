import { addMinutes } from 'date-fns/addMinutes';

export interface ServingRequest {
  serveAt: string;
  cookMinutes: number;
  restMinutes: number;
}

interface ServingPlan {
  startAt: string;
  restAt: string;
}

/** Counts back in elapsed time, so a clock change does not shorten or lengthen the cook. */
export function createServingPlan({
  serveAt,
  cookMinutes,
  restMinutes,
}: ServingRequest): ServingPlan {
  return {
    startAt: addMinutes(serveAt, -restMinutes - cookMinutes).toISOString(),
    restAt: addMinutes(serveAt, -restMinutes).toISOString(),
  };
}

/** Returns the serving time of a cook that starts at `now`. */
export function getEarliestServeAt(request: ServingRequest, now: Date): string {
  return addMinutes(now, request.cookMinutes + request.restMinutes).toISOString();
}
