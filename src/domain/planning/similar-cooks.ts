import type { Cook } from '@domain/cooks/cook';
import { getDurationMinutes } from '@domain/cooks/cook-times';

export type SimilarityCriteria = Pick<
  Cook,
  'id' | 'recipeId' | 'proteins' | 'technique' | 'weightKg'
>;

export interface SimilarCooksSummary {
  cookCount: number;
  minMinutes: number;
  maxMinutes: number;
  /** Whether any duration was scaled from another weight to the `weightKg` of the criteria. */
  isScaled: boolean;
}

function hasSameRecipe(cook: Cook, { recipeId }: SimilarityCriteria): boolean {
  return recipeId !== null && cook.recipeId === recipeId;
}

function hasSameFood(cook: Cook, { proteins, technique }: SimilarityCriteria): boolean {
  // Two cooks that record neither field have nothing in common.
  if (proteins.length === 0 && technique === null) return false;
  return (
    cook.technique === technique &&
    proteins.every((protein) => cook.proteins.includes(protein)) &&
    cook.proteins.every((protein) => proteins.includes(protein))
  );
}

function getWeightRatio(cook: Cook, { weightKg }: SimilarityCriteria): number {
  return weightKg === null || cook.weightKg === null ? 1 : weightKg / cook.weightKg;
}

/**
 * Summarizes the other completed cooks with the same recipe, or else with the same proteins and
 * technique. Returns `null` when there are none.
 */
export function summarizeSimilarCooks(
  cooks: readonly Cook[],
  criteria: SimilarityCriteria,
): SimilarCooksSummary | null {
  function listMatches(isMatch: typeof hasSameRecipe): { minutes: number; ratio: number }[] {
    return cooks
      .filter((cook) => isMatch(cook, criteria) && cook.id !== criteria.id)
      .map((cook) => ({
        minutes: getDurationMinutes(cook) ?? 0,
        ratio: getWeightRatio(cook, criteria),
      }))
      .filter(({ minutes }) => Math.round(minutes) > 0);
  }

  const recipeMatches = listMatches(hasSameRecipe);
  const matches = recipeMatches.length > 0 ? recipeMatches : listMatches(hasSameFood);
  if (matches.length === 0) return null;

  const durations = matches.map(({ minutes, ratio }) => Math.max(1, Math.round(minutes * ratio)));
  return {
    cookCount: matches.length,
    minMinutes: durations.reduce((first, second) => Math.min(first, second)),
    maxMinutes: durations.reduce((first, second) => Math.max(first, second)),
    isScaled: matches.some(({ ratio }) => ratio !== 1),
  };
}
