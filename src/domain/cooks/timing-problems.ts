import type { CookTemplate } from './cook-setup';

export type CookTiming = Pick<CookTemplate, 'status' | 'plannedAt' | 'startAt' | 'endAt'>;

export interface TimingProblem {
  fieldName: 'plannedAt' | 'startAt' | 'endAt';
  code: 'planned_time_missing' | 'start_in_future' | 'end_before_start' | 'end_in_future';
}

/** Checks only the instants that `timing.status` uses. */
export function listTimingProblems(
  timing: CookTiming,
  initialTiming: CookTiming,
  now: Date,
): TimingProblem[] {
  const { status, plannedAt, startAt, endAt } = timing;
  if (status === null) return [];
  if (status === 'planned') {
    return plannedAt === null ? [{ fieldName: 'plannedAt', code: 'planned_time_missing' }] : [];
  }

  // A phone with a fast clock can store a future instant, which must not block other edits.
  function isNewFutureInstant(fieldName: 'startAt' | 'endAt'): boolean {
    const instant = timing[fieldName];
    const isStored = instant === initialTiming[fieldName] && initialTiming.status !== 'planned';
    return instant !== null && !isStored && instant > now.toISOString();
  }

  const problems: TimingProblem[] = [];
  if (isNewFutureInstant('startAt')) {
    problems.push({ fieldName: 'startAt', code: 'start_in_future' });
  }
  if (status === 'in_progress') return problems;

  if (startAt !== null && endAt !== null && endAt < startAt) {
    problems.push({ fieldName: 'endAt', code: 'end_before_start' });
  } else if (isNewFutureInstant('endAt')) {
    problems.push({ fieldName: 'endAt', code: 'end_in_future' });
  }
  return problems;
}
