import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@presentation/components/art/icon';
import { IconButton } from '@presentation/components/controls/icon-button';
import { Pressable } from '@presentation/components/controls/pressable';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';
import { CONTROL_SIZES, SPACING } from '@presentation/theme/metrics';
import { useColors } from '@presentation/theme/use-theme';

import { getInputBoxStyle } from './field-frame';

interface SelectBoxProps {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  hasError: boolean;
  onPress: () => void;
  /** Shows a clear button in place of `icon` while there is a value. */
  onClear?: (() => void) | undefined;
  /** Replaces `onPress` for VoiceOver. */
  onAccessibilityTap?: () => void;
}

/** The box of a field whose value is chosen and not typed. */
export function SelectBox({
  label,
  valueText,
  placeholder,
  icon,
  hasError,
  onPress,
  onClear,
  onAccessibilityTap,
}: SelectBoxProps): ReactElement {
  const colors = useColors();
  const canClear = onClear !== undefined && valueText !== undefined;

  return (
    <View style={[getInputBoxStyle(colors, hasError), styles.box]}>
      <Pressable
        role="button"
        label={label}
        accessibilityValue={{ text: valueText ?? placeholder }}
        onAccessibilityTap={onAccessibilityTap}
        onPress={onPress}
        style={[styles.button, !canClear && styles.withIcon]}
      >
        <Text color={valueText === undefined ? 'textMuted' : 'text'} style={styles.value}>
          {valueText ?? placeholder}
        </Text>
        {!canClear && <Icon name={icon} size={18} color="textMuted" />}
      </Pressable>
      {canClear && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={texts.common.fields.clear(label)}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: '100%' },
  button: {
    flex: 1,
    minHeight: CONTROL_SIZES.field - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: 14,
    paddingVertical: SPACING.xs,
  },
  withIcon: { paddingRight: SPACING.md },
  value: { flex: 1 },
});
