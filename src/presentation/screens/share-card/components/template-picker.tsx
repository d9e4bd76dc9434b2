import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_TEMPLATES, type CardTemplate } from '@domain/share/card-design';
import { GradientFill } from '@presentation/components/art/gradient-fill';
import { Pressable } from '@presentation/components/controls/pressable';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';
import { RADII, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { CARD_PALETTES } from '../card-palettes';

interface TemplatePickerProps {
  value: CardTemplate;
  onChange: (template: CardTemplate) => void;
}

export function TemplatePicker({ value, onChange }: TemplatePickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={texts.share.template} style={styles.row}>
      {CARD_TEMPLATES.map((template) => {
        const isSelected = template === value;
        const label = texts.share.templates[template];
        return (
          <Pressable
            key={template}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onChange(template)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={styles.swatch}>
                <GradientFill gradient={CARD_PALETTES[template].gradient} />
              </View>
            </View>
            <Text
              variant="caption"
              weight={600}
              color={isSelected ? 'primary' : 'text'}
              maxScale={1.25}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row' },
  option: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADII.pill },
  selectedRing: { borderColor: colors.primary },
  swatch: {
    width: 44,
    height: 44,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
}));
