import {
  type SimilarCooksSummary,
  type SimilarityCriteria,
  summarizeSimilarCooks,
} from '@domain/planning/similar-cooks';
import { useLogbook } from '@presentation/hooks/use-application';

export function useSimilarCooks(criteria: SimilarityCriteria): SimilarCooksSummary | null {
  const cooks = useLogbook((state) => state.cooks);
  // Destructured, so that the scan is memoized on these fields and not on the caller's object.
  const { id, recipeId, proteins, technique, weightKg } = criteria;
  return summarizeSimilarCooks([...cooks.values()], {
    id,
    recipeId,
    proteins,
    technique,
    weightKg,
  });
}
