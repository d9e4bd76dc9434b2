import type { ReactElement } from 'react';

import type { Cook } from '@domain/cooks/cook';
import { getMinutesPerWeight } from '@domain/cooks/cook-pace';
import type { IconName } from '@presentation/components/art/icon';
import { Card } from '@presentation/components/layout/card';
import { GroupRow, RowGroup } from '@presentation/components/layout/row-group';
import { SectionHeader } from '@presentation/components/text/section-header';
import { Text } from '@presentation/components/text/text';
import { useLogbook } from '@presentation/hooks/use-application';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';
import type { Formatters } from '@presentation/i18n/formatters';
import { useAppNavigation } from '@presentation/navigation/routes';

import { CookTags, hasTags } from './cook-tags';

interface Detail {
  icon: IconName;
  label: string;
  value: string;
}

/** Lists the non-empty fields that the top of the screen does not show in the cook's status. */
function listDetails(cook: Cook, formatters: Formatters): Detail[] {
  const { details: labels, figures } = texts.cookDetail;
  const { formatFullDateTime, formatTemperature, formatNumber, weightUnit } = formatters;
  const details: Detail[] = [];

  function addDetail<Value>(
    icon: IconName,
    label: string,
    value: Value | null,
    formatValue: (value: Value) => string,
  ): void {
    if (value !== null) details.push({ icon, label, value: formatValue(value) });
  }

  addDetail('speedometer-outline', labels.pace, getMinutesPerWeight(cook, weightUnit), (pace) =>
    labels.paceValue(formatNumber(pace), weightUnit),
  );
  addDetail('leaf-outline', labels.wood, cook.wood, String);
  if (cook.status !== 'planned') {
    addDetail('calendar-outline', labels.planned, cook.plannedAt, formatFullDateTime);
  }
  if (cook.status === 'in_progress') {
    addDetail('time-outline', labels.started, cook.startAt, formatFullDateTime);
    addDetail('thermometer-outline', figures.reached, cook.reachedTempC, formatTemperature);
    addDetail('partly-sunny-outline', figures.ambient, cook.ambientTempC, formatTemperature);
  }
  return details;
}

/** The "Notes" and "Details" sections. Each renders only when it has content. */
export function CookDetails({ cook }: { cook: Cook }): ReactElement {
  const navigation = useAppNavigation();
  const details = listDetails(cook, useFormatters());
  const recipe = useLogbook((state) =>
    cook.recipeId === null ? undefined : state.recipes.get(cook.recipeId),
  );
  const hasRows = details.length > 0 || recipe !== undefined;
  // In the other statuses, CookOverview shows the tags.
  const showsTags = cook.status === 'in_progress' && hasTags(cook);

  return (
    <>
      {cook.notes !== null && (
        <>
          <SectionHeader title={texts.cookDetail.notes} />
          <Card>
            <Text selectable>{cook.notes}</Text>
          </Card>
        </>
      )}
      {(hasRows || showsTags) && <SectionHeader title={texts.cookDetail.details.title} />}
      {showsTags && <CookTags cook={cook} />}
      {hasRows && (
        <RowGroup>
          {recipe !== undefined && (
            <GroupRow
              icon="book-outline"
              title={recipe.name}
              subtitle={texts.cookDetail.details.recipe}
              onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
            />
          )}
          {details.map(({ icon, label, value }) => (
            <GroupRow key={label} icon={icon} title={value} subtitle={label} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
