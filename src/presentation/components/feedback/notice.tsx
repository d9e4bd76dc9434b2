import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@presentation/components/art/icon';
import { Button } from '@presentation/components/controls/button';
import { Text } from '@presentation/components/text/text';
import { RADII, SPACING } from '@presentation/theme/metrics';
import { useColors } from '@presentation/theme/use-theme';

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string | undefined;
  tone?: 'primary' | 'info' | 'danger';
  action?: { label: string; onPress: () => unknown } | undefined;
}

/** A tinted message inside a screen's content. */
export function Notice({
  icon,
  title,
  message,
  tone = 'primary',
  action,
}: NoticeProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        <Text variant="label" color={tone}>
          {title}
        </Text>
        {message !== undefined && <Text>{message}</Text>}
        {action !== undefined && (
          <Button {...action} variant="outline" isPill style={styles.action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: RADII.card },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
