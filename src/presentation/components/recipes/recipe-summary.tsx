import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Recipe } from '@domain/recipes/recipe';
import { getTotalMinutes } from '@domain/recipes/recipe-content';
import { getFoodArt } from '@presentation/components/art/food-art';
import { getCardStyle } from '@presentation/components/layout/card';
import { Row } from '@presentation/components/layout/stacks';
import { Cover } from '@presentation/components/photos/cover';
import { Tag } from '@presentation/components/text/tag';
import { Text } from '@presentation/components/text/text';
import { useIsLargeText } from '@presentation/hooks/use-font-scale';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';
import { SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

const COVER_SCRIM = ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.35)'] as const;

/** The look of a recipe's cover card. `RecipeCard` makes it pressable. */
export function RecipeSummary({ recipe }: { recipe: Recipe }): ReactElement {
  const styles = useStyles();
  const { formatTotalDuration } = useFormatters();
  const isLargeText = useIsLargeText();
  const totalMinutes = getTotalMinutes(recipe);

  return (
    <View style={styles.card}>
      <View>
        {/* A thumbnail has too few pixels for the width of the screen. */}
        <Cover
          photoId={recipe.photoIds[0]}
          variant="full"
          art={getFoodArt(recipe)}
          iconSize={72}
          style={styles.cover}
        />
        <LinearGradient colors={COVER_SCRIM} locations={[0.55, 1]} style={styles.scrim} />
        <Row isWrapping gap="xs" style={styles.tags}>
          {recipe.technique !== null && (
            <Tag tone="media" label={texts.cooks.techniques[recipe.technique]} />
          )}
          {totalMinutes !== null && (
            <Tag tone="media" icon="time-outline" label={formatTotalDuration(totalMinutes)} />
          )}
        </Row>
      </View>
      <View style={styles.details}>
        <Text variant="cardTitle" numberOfLines={isLargeText ? 5 : 3}>
          {recipe.name}
        </Text>
        {recipe.summary !== null && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {recipe.summary}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { ...getCardStyle(colors), overflow: 'hidden' },
  cover: { width: '100%', aspectRatio: 16 / 10 },
  scrim: { position: 'absolute', inset: 0 },
  tags: { position: 'absolute', left: 10, right: 10, bottom: 10, justifyContent: 'space-between' },
  details: { gap: 2, paddingHorizontal: 14, paddingVertical: SPACING.md },
}));
