import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@presentation/components/controls/icon-button';
import { Card } from '@presentation/components/layout/card';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';

interface MonthSelectorProps {
  title: string;
  hasNextMonth: boolean;
  onStep: (monthOffset: -1 | 1) => void;
}

export function MonthSelector({ title, hasNextMonth, onStep }: MonthSelectorProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconButton
        icon="chevron-back"
        variant="accent"
        label={texts.stats.previousMonth}
        onPress={() => onStep(-1)}
      />
      <Text role="heading" variant="cardTitle" align="center" maxScale={1.6} style={styles.title}>
        {title}
      </Text>
      <IconButton
        icon="chevron-forward"
        variant="accent"
        label={texts.stats.nextMonth}
        isDisabled={!hasNextMonth}
        onPress={() => onStep(1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 2 },
  title: { flex: 1 },
});
