import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DestinationKind } from '@domain/sync/cloud-ports';
import type { SyncProblem } from '@domain/sync/sync-error';
import { Notice } from '@presentation/components/feedback/notice';
import { texts } from '@presentation/i18n';
import { SPACING } from '@presentation/theme/metrics';

import { useFolderActions } from '../hooks/use-folder-actions';

interface SyncWarningProps {
  kind: DestinationKind;
  problem: SyncProblem;
}

export function SyncWarning({ kind, problem }: SyncWarningProps): ReactElement {
  const { pickFolder } = useFolderActions();
  const action =
    problem === 'folder_missing'
      ? { label: texts.sync.folder.chooseAgain, onPress: pickFolder }
      : undefined;

  return (
    <View role="alert" style={{ paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm }}>
      <Notice icon="warning-outline" {...texts.sync.warnings[kind][problem]} action={action} />
    </View>
  );
}
