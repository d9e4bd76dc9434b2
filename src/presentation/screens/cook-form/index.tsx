import { type ReactElement, useState } from 'react';

import type { CookTemplate } from '@domain/cooks/cook-setup';
import { NextTimeNotice } from '@presentation/components/cooks/next-time-notice';
import { NotFoundScreen } from '@presentation/components/feedback/not-found-screen';
import { FormScreen } from '@presentation/components/forms/form-screen';
import { PhotoField } from '@presentation/components/forms/photo-field';
import { TextField } from '@presentation/components/forms/text-field';
import { useApplication } from '@presentation/hooks/use-application';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';
import type { ScreenProps } from '@presentation/navigation/routes';

import { FoodFields } from './components/food-fields';
import { GrillField } from './components/grill-field';
import { RecipeLink } from './components/recipe-link';
import { StatusField } from './components/status-field';
import { TemperatureFields } from './components/temperature-fields';
import { TimingFields } from './components/timing-fields';
import { createWeightSchema } from './cook-form-schema';
import { findCookTemplate } from './find-cook-template';
import { useCookForm } from './hooks/use-cook-form';

interface CookFormProps {
  cookId: string | undefined;
  template: CookTemplate;
}

function CookForm({ cookId, template }: CookFormProps): ReactElement {
  const form = useCookForm(cookId, template);
  const { newTitle, editTitle, title, notes } = texts.cookForm;
  const { id, recipeId, proteins, technique, weightKg: weightText } = form.values;
  const weightKg = createWeightSchema(useFormatters()).safeParse(weightText).data ?? null;
  const criteria = { id, recipeId, proteins, technique, weightKg };

  return (
    <FormScreen title={cookId === undefined ? newTitle : editTitle} form={form}>
      {template.status !== 'completed' && <NextTimeNotice sourceCookId={template.sourceCookId} />}
      <RecipeLink recipeId={recipeId} onUnlink={() => form.setValues({ recipeId: null })} />
      <TextField {...form.bindField('title')} label={title.label} placeholder={title.placeholder} />
      <GrillField {...form.bindField('grillId')} />
      <StatusField {...form.bindField('status')} />
      <TimingFields form={form} criteria={criteria} />
      <FoodFields form={form} criteria={criteria} />
      <TemperatureFields form={form} />
      <PhotoField {...form.bindField('photos')} />
      <TextField {...form.bindField('notes')} {...notes} multiline />
    </FormScreen>
  );
}

export function CookFormScreen({ route }: ScreenProps<'CookForm'>): ReactElement {
  const { logbook } = useApplication();
  // Read once, so that a sync that changes or deletes the cook leaves the user's input alone.
  const [formProps] = useState(() => {
    const template = findCookTemplate(logbook.getState(), route.params);
    return template === undefined ? null : { template, cookId: route.params?.cookId };
  });

  if (formProps === null) return <NotFoundScreen {...texts.cookDetail.notFound} />;
  return <CookForm {...formProps} />;
}
