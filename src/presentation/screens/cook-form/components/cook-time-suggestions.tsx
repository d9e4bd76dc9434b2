import type { ReactElement } from 'react';

import type { SimilarCooksSummary, SimilarityCriteria } from '@domain/planning/similar-cooks';
import { Pressable } from '@presentation/components/controls/pressable';
import { useSimilarCooks } from '@presentation/components/cooks/use-similar-cooks';
import { useSimilarCooksText } from '@presentation/components/cooks/use-similar-cooks-text';
import { Row } from '@presentation/components/layout/stacks';
import { Text } from '@presentation/components/text/text';
import { useLogbook } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';
import { formatTotalDuration } from '@presentation/i18n/format-duration';
import { RADII, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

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

function SuggestionButton({
  source,
  minutes,
  onPress,
}: Suggestion & { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const sourceText = texts.cookForm.serving.suggestions[source];
  const durationText = formatTotalDuration(minutes);
  return (
    <Pressable
      role="button"
      label={`${sourceText} ${durationText}`}
      onPress={onPress}
      style={styles.button}
    >
      <Text variant="caption" color="textMuted">
        {sourceText}
      </Text>
      <Text variant="label" color="primary">
        {durationText}
      </Text>
    </Pressable>
  );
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
          <SuggestionButton
            key={source}
            source={source}
            minutes={minutes}
            onPress={() => onSelect(minutes)}
          />
        ))}
      </Row>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
