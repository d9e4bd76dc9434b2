import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@presentation/components/art/icon';
import { RADII, SPACING } from '@presentation/theme/metrics';
import { useColors } from '@presentation/theme/use-theme';

import { Text } from './text';

const TONES = {
  primary: { background: 'primaryTint', content: 'primary' },
  success: { background: 'successTint', content: 'success' },
  info: { background: 'infoTint', content: 'info' },
  media: { background: 'mediaScrim', content: 'onMedia' },
} as const;

export interface TagProps {
  label: string;
  icon?: IconName | undefined;
  tone?: keyof typeof TONES;
}

export function Tag({ label, icon, tone = 'primary' }: TagProps): ReactElement {
  const colors = useColors();
  const { background, content } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon !== undefined && <Icon name={icon} size={14} color={content} />}
      <Text variant="caption" weight={700} color={content} maxScale={1.5} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
