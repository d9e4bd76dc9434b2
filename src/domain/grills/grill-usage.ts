import type { Cook } from '@domain/cooks/cook';
import { getDurationMinutes } from '@domain/cooks/cook-times';

export interface GrillUsage {
  /** Cooks of every status. */
  cookCount: number;
  totalMinutes: number;
}

export function getUsageByGrillId(cooks: Iterable<Cook>): Map<string, GrillUsage> {
  const usageByGrillId = new Map<string, GrillUsage>();
  for (const cook of cooks) {
    const usage = usageByGrillId.get(cook.grillId) ?? { cookCount: 0, totalMinutes: 0 };
    usage.cookCount += 1;
    usage.totalMinutes += getDurationMinutes(cook) ?? 0;
    usageByGrillId.set(cook.grillId, usage);
  }
  return usageByGrillId;
}
