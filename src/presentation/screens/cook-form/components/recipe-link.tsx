import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@presentation/components/art/icon';
import { IconButton } from '@presentation/components/controls/icon-button';
import { Text } from '@presentation/components/text/text';
import { useLogbook } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';
import { RADII, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

interface RecipeLinkProps {
  recipeId: string | null;
  onUnlink: () => void;
}

export function RecipeLink({ recipeId, onUnlink }: RecipeLinkProps): ReactElement | null {
  const styles = useStyles();
  const recipe = useLogbook(({ recipes }) =>
    recipeId === null ? undefined : recipes.get(recipeId),
  );
  if (recipe === undefined) return null;

  const { label, unlink } = texts.cookForm.recipe;
  return (
    <View style={styles.link}>
      <Icon name="book-outline" color="primary" />
      <View style={styles.text}>
        <Text variant="caption" weight={600} color="textMuted">
          {label}
        </Text>
        <Text weight={700}>{recipe.name}</Text>
      </View>
      <IconButton variant="plain" icon="close-circle" label={unlink} onPress={onUnlink} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
