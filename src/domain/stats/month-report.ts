import { type Cook, type Protein, PROTEINS } from '@domain/cooks/cook';
import { getUsageByGrillId } from '@domain/grills/grill-usage';

import { type CalendarMonth, getMonthStart, MONTHS_PER_YEAR } from './calendar-month';
import { type CookTotals, getCookTotals, listCooksEndedBetween } from './month-stats';

const MAX_PROTEIN_COUNT = 8;

export interface ProteinCount {
  protein: Protein;
  cookCount: number;
}

export interface GrillTime {
  grillId: string;
  totalMinutes: number;
}

export interface MonthCount {
  month: CalendarMonth;
  cookCount: number;
}

export interface MonthReport {
  totals: CookTotals;
  /** The top 8, most cooks first. Ties keep the order of `PROTEINS`. */
  proteinCounts: ProteinCount[];
  /** Longest first. */
  grillTimes: GrillTime[];
  /** January to December of the month's year. */
  monthCounts: MonthCount[];
}

function countProteins(cooks: readonly Cook[]): ProteinCount[] {
  return PROTEINS.map((protein) => ({
    protein,
    cookCount: cooks.filter((cook) => cook.proteins.includes(protein)).length,
  }))
    .filter(({ cookCount }) => cookCount > 0)
    .sort((first, second) => second.cookCount - first.cookCount)
    .slice(0, MAX_PROTEIN_COUNT);
}

function sumGrillTimes(cooks: readonly Cook[]): GrillTime[] {
  return Array.from(getUsageByGrillId(cooks), ([grillId, { totalMinutes }]) => ({
    grillId,
    totalMinutes,
  })).sort((first, second) => second.totalMinutes - first.totalMinutes);
}

function listCooksInMonths(
  cooks: Iterable<Cook>,
  firstMonth: CalendarMonth,
  monthCount = 1,
): Cook[] {
  return listCooksEndedBetween(
    cooks,
    getMonthStart(firstMonth),
    getMonthStart(firstMonth + monthCount),
  );
}

/** Counts a cook in the local month of its `endAt`. A cook without a duration counts nowhere. */
export function createMonthReport(cooks: Iterable<Cook>, month: CalendarMonth): MonthReport {
  const january = month - (month % MONTHS_PER_YEAR);
  const yearCooks = listCooksInMonths(cooks, january, MONTHS_PER_YEAR).filter(
    (cook) => cook.startAt !== null,
  );
  const monthCooks = listCooksInMonths(yearCooks, month);

  return {
    totals: getCookTotals(monthCooks),
    proteinCounts: countProteins(monthCooks),
    grillTimes: sumGrillTimes(monthCooks),
    monthCounts: Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) => ({
      month: january + monthIndex,
      cookCount: listCooksInMonths(yearCooks, january + monthIndex).length,
    })),
  };
}
