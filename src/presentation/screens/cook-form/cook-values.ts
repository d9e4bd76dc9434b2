import type { CookFields } from '@application/cooks/cook-operations';
import type { CookEdit } from '@domain/cooks/cook-edit';
import type { CookTemplate } from '@domain/cooks/cook-setup';
import { convertFromKilograms } from '@domain/units/weight';
import { pickChangedFields } from '@presentation/components/forms/changed-values';
import { getTemperatureText } from '@presentation/components/forms/field-schemas';
import type { PhotoFieldValue } from '@presentation/components/forms/photo-field';
import type { Formatters } from '@presentation/i18n/formatters';

type ChosenFieldName =
  'grillId' | 'status' | 'proteins' | 'technique' | 'plannedAt' | 'startAt' | 'endAt' | 'recipeId';

/** These hold the typed text, in the user's unit, under the name of the stored field. */
type TypedFieldName =
  'title' | 'weightKg' | 'wood' | 'targetTempC' | 'reachedTempC' | 'ambientTempC' | 'notes';

export interface CookValues
  extends Pick<CookTemplate, ChosenFieldName>, Record<TypedFieldName, string> {
  id: string;
  photos: PhotoFieldValue;
}

export interface ParsedCookValues extends Pick<CookFields, ChosenFieldName | TypedFieldName> {
  id: string;
  photos: PhotoFieldValue;
}

export function createCookValues(
  id: string,
  template: CookTemplate,
  formatters: Formatters,
): CookValues {
  const { title, grillId, status, proteins, technique, plannedAt, startAt, endAt } = template;
  const { weightKg, recipeId } = template;
  return {
    id,
    title,
    grillId,
    status,
    proteins,
    technique,
    plannedAt,
    startAt,
    endAt,
    recipeId,
    weightKg:
      weightKg === null
        ? ''
        : formatters.formatNumber(convertFromKilograms(weightKg, formatters.weightUnit)),
    wood: template.wood ?? '',
    targetTempC: getTemperatureText(template.targetTempC, formatters),
    reachedTempC: getTemperatureText(template.reachedTempC, formatters),
    ambientTempC: getTemperatureText(template.ambientTempC, formatters),
    notes: template.notes ?? '',
    photos: { photoIds: template.photoIds, newPhotos: [] },
  };
}

/** An unchanged field keeps the exact value of `template`, and not that of its rounded text. */
export function createCookEdit(
  template: CookTemplate,
  parsedValues: ParsedCookValues,
  changedValues: Partial<CookValues>,
): CookEdit {
  const { photos, ...formFields } = parsedValues;
  const { grillId, status } = formFields;
  const changes: Partial<CookFields> = pickChangedFields(formFields, changedValues);
  if ('photos' in changedValues) changes.photoIds = photos.photoIds;
  return {
    fields: { ...template, ...changes, grillId, status },
    changes,
    initialPhotoIds: template.photoIds,
  };
}
