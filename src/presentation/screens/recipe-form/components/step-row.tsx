import { createContext, type ReactElement } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '@presentation/components/art/icon';
import { IconButton } from '@presentation/components/controls/icon-button';
import { TextField } from '@presentation/components/forms/text-field';
import { getCardStyle } from '@presentation/components/layout/card';
import { StepBadge } from '@presentation/components/recipes/step-badge';
import { useRequiredContext } from '@presentation/hooks/use-required-context';
import { texts } from '@presentation/i18n';
import { CONTROL_SIZES, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import type { StepValues } from '../recipe-values';

interface StepEditor {
  rows: StepValues[];
  /** The row that takes the focus when it mounts. */
  addedKey: string | undefined;
  getError: (index: number) => string | undefined;
  onChange: (row: StepValues) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRemove: (key: string) => void;
}

/**
 * The sortable grid passes new props to its rows one commit late, which resets the caret of a
 * controlled input. A context reaches the rows in the same commit.
 */
export const StepEditorContext = createContext<StepEditor | null>(null);

const MOVE_UP_ACTION = { name: 'moveUp', label: texts.recipes.form.moveUp };
const MOVE_DOWN_ACTION = { name: 'moveDown', label: texts.recipes.form.moveDown };

export function StepRow({ rowKey }: { rowKey: string }): ReactElement | null {
  const styles = useStyles();
  const { rows, addedKey, getError, onChange, onMove, onRemove } =
    useRequiredContext(StepEditorContext);
  const index = rows.findIndex(({ key }) => key === rowKey);
  const row = rows[index];
  if (row === undefined) return null;

  const labels = texts.recipes.form;
  const stepNumber = index + 1;
  const moveActions = [
    ...(index > 0 ? [MOVE_UP_ACTION] : []),
    ...(stepNumber < rows.length ? [MOVE_DOWN_ACTION] : []),
  ];

  return (
    <View style={styles.card}>
      <Sortable.Handle>
        <View
          accessible
          role="button"
          aria-label={labels.reorderStep(stepNumber)}
          accessibilityActions={moveActions}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(index, nativeEvent.actionName === MOVE_UP_ACTION.name ? index - 1 : index + 1)
          }
          style={styles.handle}
        >
          <StepBadge stepNumber={stepNumber} />
          <Icon name="reorder-three" size={26} color="textMuted" />
        </View>
      </Sortable.Handle>
      <TextField
        multiline
        isLabelHidden
        label={texts.recipes.stepLabel(stepNumber)}
        placeholder={index === 0 ? labels.firstStepPlaceholder : labels.stepPlaceholder}
        autoFocus={rowKey === addedKey}
        value={row.text}
        error={getError(index)}
        onChange={(text) => onChange({ ...row, text })}
        style={styles.field}
      />
      <IconButton
        variant="plain"
        icon="trash-outline"
        label={labels.removeStep(stepNumber)}
        onPress={() => onRemove(row.key)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { ...getCardStyle(colors), flexDirection: 'row', paddingVertical: SPACING.sm },
  handle: {
    width: CONTROL_SIZES.touchTarget,
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  field: { flex: 1 },
}));
