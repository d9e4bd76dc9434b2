import type { ReactElement } from 'react';

import type { SimilarCooksSummary, SimilarityCriteria } from '@domain/planning/similar-cooks';
import { Chip } from '@presentation/components/controls/chip';
import { useSimilarCooks } from '@presentation/components/cooks/use-similar-cooks';
import { useSimilarCooksText } from '@presentation/components/cooks/use-similar-cooks-text';
import { Row } from '@presentation/components/layout/stacks';
import { useLogbook } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';
import { formatTotalDuration } from '@presentation/i18n/format-duration';

import { FieldHint } from './field-hint';

interface Suggestion {
  source: keyof typeof texts.cookForm.serving.suggestions;
  minutes: number;
}

interface CookTimeSuggestionsProps {
  criteria: SimilarityCriteria;
  onSelect: (minutes: number) => void;
}

function listSimilarSuggestions(summary: SimilarCooksSummary | null): Suggestion[] {
  if (summary === null) return [];
  const { minMinutes, maxMinutes } = summary;
  if (minMinutes === maxMinutes) return [{ source: 'similar', minutes: minMinutes }];
  return [
    { source: 'shortest', minutes: minMinutes },
    { source: 'longest', minutes: maxMinutes },
  ];
}

/** The cook times of similar cooks and of the linked recipe, each one tap away. */
export function CookTimeSuggestions({
  criteria,
  onSelect,
}: CookTimeSuggestionsProps): ReactElement | null {
  const { recipeId } = criteria;
  const similarCooksText = useSimilarCooksText(criteria);
  const similarSuggestions = listSimilarSuggestions(useSimilarCooks(criteria));
  const recipeMinutes = useLogbook(({ recipes }) =>
    recipeId === null ? 0 : (recipes.get(recipeId)?.cookMin ?? 0),
  );
  const suggestions: Suggestion[] =
    recipeMinutes > 0
      ? [...similarSuggestions, { source: 'recipe', minutes: recipeMinutes }]
      : similarSuggestions;
  if (suggestions.length === 0) return null;

  return (
    <>
      <FieldHint text={similarCooksText} />
      <Row isWrapping>
        {suggestions.map(({ source, minutes }) => (
          <Chip
            key={source}
            label={texts.cookForm.serving.suggestions[source](formatTotalDuration(minutes))}
            onPress={() => onSelect(minutes)}
          />
        ))}
      </Row>
    </>
  );
}
