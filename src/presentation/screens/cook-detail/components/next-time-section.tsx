import type { ReactElement } from 'react';
import * as z from 'zod';

import { type Cook, MAX_NEXT_TIME_LENGTH } from '@domain/cooks/cook';
import { Icon } from '@presentation/components/art/icon';
import { Button } from '@presentation/components/controls/button';
import { Pressable } from '@presentation/components/controls/pressable';
import { createOptionalTextSchema } from '@presentation/components/forms/field-schemas';
import { TextField } from '@presentation/components/forms/text-field';
import { useForm } from '@presentation/components/forms/use-form';
import { getCardStyle } from '@presentation/components/layout/card';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { useSheetGuard } from '@presentation/components/overlays/use-sheet-guard';
import { SectionHeader } from '@presentation/components/text/section-header';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';
import { SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { useCookUpdate } from '../hooks/use-cook-update';

const { nextTime } = texts.cookDetail;

const noteSchema = z.object({ nextTimeNote: createOptionalTextSchema(MAX_NEXT_TIME_LENGTH) });

function NextTimeForm({ cook, onClose }: { cook: Cook; onClose: () => void }): ReactElement {
  const saveChanges = useCookUpdate(cook.id);
  const form = useForm({
    initialValues: { nextTimeNote: cook.nextTimeNote ?? '' },
    schema: noteSchema,
    async onSubmit(changes) {
      if (await saveChanges(changes)) onClose();
    },
  });
  useSheetGuard(form.isDirty);

  return (
    <>
      <TextField
        label={nextTime.label}
        isLabelHidden
        placeholder={nextTime.invitation}
        autoFocus
        multiline
        {...form.bindField('nextTimeNote')}
      />
      <Button label={texts.common.save} onPress={form.submitForm} />
    </>
  );
}

export function NextTimeSection({ cook }: { cook: Cook }): ReactElement {
  const styles = useStyles();
  const { openSheet } = useOverlays();
  const note = cook.nextTimeNote;

  function openForm(): void {
    void openSheet({
      title: nextTime.title,
      message: nextTime.message,
      renderContent: (closeSheet) => <NextTimeForm cook={cook} onClose={closeSheet} />,
    });
  }

  return (
    <>
      <SectionHeader title={nextTime.title} />
      <Pressable
        role="button"
        label={note ?? nextTime.add}
        accessibilityHint={note === null ? undefined : nextTime.editHint}
        onPress={openForm}
        style={styles.card}
      >
        <Text color={note === null ? 'textMuted' : 'text'} style={styles.note}>
          {note ?? nextTime.invitation}
        </Text>
        <Icon name={note === null ? 'add-circle-outline' : 'create-outline'} color="primary" />
      </Pressable>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    ...getCardStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  note: { flex: 1 },
}));
