import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { Button } from '@presentation/components/controls/button';
import { Row } from '@presentation/components/layout/stacks';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';
import { RADII, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

interface BackupProgressProps {
  label: string;
  percentStore: StoreApi<number>;
  onCancel: () => void;
}

export function BackupProgress({
  label,
  percentStore,
  onCancel,
}: BackupProgressProps): ReactElement {
  const styles = useStyles();
  const percent = useStore(percentStore);
  const [isCancelling, setIsCancelling] = useState(false);
  // A phone that locks suspends the app, and the task with it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function cancelTask(): void {
    setIsCancelling(true);
    onCancel();
  }

  return (
    <>
      <Row
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        gap="md"
        style={styles.row}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
        <Text variant="figure" align="right" style={styles.percent}>
          {texts.backup.progress.percent(percent)}
        </Text>
      </Row>
      <Button
        variant="outline"
        label={texts.common.cancel}
        isBusy={isCancelling}
        onPress={cancelTask}
      />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingVertical: SPACING.sm },
  track: { flex: 1, height: 10, borderRadius: RADII.pill, backgroundColor: colors.border },
  fill: { height: '100%', minWidth: 10, borderRadius: RADII.pill, backgroundColor: colors.primary },
  percent: { minWidth: 52 },
}));
