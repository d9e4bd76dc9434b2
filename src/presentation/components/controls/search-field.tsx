import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@presentation/components/art/icon';
import { TextInput } from '@presentation/components/text/text-input';
import { texts } from '@presentation/i18n';
import { CONTROL_SIZES, RADII, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { IconButton } from './icon-button';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChange,
  placeholder = label,
  autoFocus = false,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" color="textMuted" />
      <TextInput
        role="searchbox"
        label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={texts.common.fields.clear(texts.common.fields.search)}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  input: { minHeight: CONTROL_SIZES.touchTarget },
}));
