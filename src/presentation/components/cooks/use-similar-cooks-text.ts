import type { SimilarityCriteria } from '@domain/planning/similar-cooks';
import { texts } from '@presentation/i18n';
import { formatTotalDuration } from '@presentation/i18n/format-duration';
import { preventLineBreaks } from '@presentation/i18n/prevent-line-breaks';

import { useSimilarCooks } from './use-similar-cooks';

/** Returns "Your 3 similar cooks took 9 h to 10 h 30 min", or `null` when there are none. */
export function useSimilarCooksText(cook: SimilarityCriteria): string | null {
  const summary = useSimilarCooks(cook);
  if (summary === null) return null;

  const { took, range, scaled } = texts.cookForm.similarCooks;
  const minText = preventLineBreaks(formatTotalDuration(summary.minMinutes));
  const maxText = preventLineBreaks(formatTotalDuration(summary.maxMinutes));
  const text = took(summary.cookCount, minText === maxText ? minText : range(minText, maxText));
  return summary.isScaled ? scaled(text) : text;
}
