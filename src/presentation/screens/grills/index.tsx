import type { ReactElement } from 'react';

import { selectGrillUsage, selectSortedGrills } from '@application/logbook/logbook-selectors';
import { findBrand } from '@domain/grills/brands';
import type { Grill } from '@domain/grills/grill';
import { GrillIllustration } from '@presentation/components/art/grill-illustration';
import { IconButton } from '@presentation/components/controls/icon-button';
import { Pressable } from '@presentation/components/controls/pressable';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { getUsageText, GrillSummary } from '@presentation/components/grills/grill-summary';
import { CardList } from '@presentation/components/layout/card-list';
import { Screen } from '@presentation/components/layout/screen';
import { ScrollContent } from '@presentation/components/layout/scroll-content';
import { useLogbook } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';
import { useAppNavigation } from '@presentation/navigation/routes';

function GrillCard({ grill }: { grill: Grill }): ReactElement {
  const navigation = useAppNavigation();
  const usage = useLogbook(selectGrillUsage).get(grill.id);
  const labelParts = [
    grill.name,
    findBrand(grill.brandId)?.name,
    grill.type === null ? undefined : texts.grills.types[grill.type],
    grill.fuel === null ? undefined : texts.grills.fuels[grill.fuel],
    getUsageText(usage),
  ];

  return (
    <Pressable
      role="button"
      label={labelParts.filter((part) => part !== undefined).join(', ')}
      feedback="scale"
      onPress={() => navigation.navigate('GrillForm', { grillId: grill.id })}
    >
      <GrillSummary grill={grill} usage={usage} />
    </Pressable>
  );
}

export function GrillsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const grills = useLogbook(selectSortedGrills);
  const { empty, form } = texts.grills;

  function openNewGrill(): void {
    navigation.navigate('GrillForm', {});
  }

  return (
    <Screen
      title={texts.common.tabs.Grills}
      actions={
        <IconButton variant="primary" icon="add" label={form.newTitle} onPress={openNewGrill} />
      }
    >
      {grills.length === 0 ? (
        <ScrollContent>
          <EmptyState
            illustration={<GrillIllustration type="kamado" size={118} />}
            title={empty.title}
            message={empty.message}
            action={{ icon: 'add', label: empty.action, onPress: openNewGrill }}
          />
        </ScrollContent>
      ) : (
        <CardList
          data={grills}
          keyExtractor={(grill) => grill.id}
          renderItem={({ item }) => <GrillCard grill={item} />}
        />
      )}
    </Screen>
  );
}
