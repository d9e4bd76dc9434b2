import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@presentation/components/art/icon';
import { Text } from '@presentation/components/text/text';

/** A remark about time below a field. */
export function FieldHint({ text }: { text: string | null }): ReactElement | null {
  if (text === null) return null;
  return (
    <View style={styles.hint}>
      <Icon name="time-outline" size={17} color="textMuted" />
      <Text variant="caption" weight={600} color="textMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', gap: 5 },
  text: { flex: 1 },
});
