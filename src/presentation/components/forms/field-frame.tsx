import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useRef,
} from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@presentation/components/art/icon';
import { Text } from '@presentation/components/text/text';
import type { Colors } from '@presentation/theme/colors';
import { CONTROL_SIZES, RADII } from '@presentation/theme/metrics';

import { FormContext } from './form-context';

export interface FieldProps {
  label: string;
  error?: string | undefined;
  /** Keeps `label` as the accessible name only, for a row whose columns explain themselves. */
  isLabelHidden?: boolean | undefined;
  style?: StyleProp<ViewStyle>;
}

export function getInputBoxStyle(colors: Colors, hasError: boolean): ViewStyle {
  return {
    minHeight: CONTROL_SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: hasError ? colors.danger : colors.inputBorder,
    backgroundColor: colors.surface,
  };
}

function FieldError({ error }: { error: string }): ReactElement {
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="caption" weight={600} color="danger" style={styles.errorText}>
        {error}
      </Text>
    </View>
  );
}

/** The label above a control and the error below it. */
export function FieldFrame({
  label,
  error,
  isLabelHidden = false,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const registerInvalidField = use(FormContext)?.registerInvalidField;

  useEffect(() => {
    if (error === undefined || viewRef.current === null) return undefined;
    return registerInvalidField?.({ view: viewRef.current, error });
  }, [error, registerInvalidField]);

  return (
    <View ref={viewRef} collapsable={false} style={[styles.frame, style]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error !== undefined && <FieldError error={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  error: { flexDirection: 'row', gap: 5 },
  errorText: { flex: 1 },
});
