import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { selectSortedCooks } from '@application/logbook/logbook-selectors';
import { GrillIllustration } from '@presentation/components/art/grill-illustration';
import { IconButton } from '@presentation/components/controls/icon-button';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { Screen } from '@presentation/components/layout/screen';
import { ScrollContent } from '@presentation/components/layout/scroll-content';
import { useLogbook } from '@presentation/hooks/use-application';
import { useBackPress } from '@presentation/hooks/use-back-press';
import { texts } from '@presentation/i18n';
import { useAppNavigation } from '@presentation/navigation/routes';

import { CookList } from './components/cook-list';
import { CookListHeader } from './components/cook-list-header';
import { CookSearchPanel } from './components/cook-search-panel';

export function CooksScreen(): ReactElement {
  const navigation = useAppNavigation();
  const cooks = useLogbook(selectSortedCooks);
  const [isSearching, setIsSearching] = useState(false);
  const { empty, search } = texts.cooks;
  const isEmpty = cooks.length === 0;
  const isFocused = useIsFocused();
  useBackPress(isFocused && isSearching, () => setIsSearching(false));

  function openNewCook(): void {
    // A search would hide the cook that is about to be saved.
    setIsSearching(false);
    navigation.navigate('CookForm', {});
  }

  const actions = (
    <>
      {!isEmpty && (
        <IconButton
          icon={isSearching ? 'close' : 'search'}
          label={isSearching ? search.close : search.open}
          onPress={() => setIsSearching(!isSearching)}
        />
      )}
      <IconButton variant="primary" icon="add" label={texts.cooks.newCook} onPress={openNewCook} />
    </>
  );

  return (
    <Screen title={texts.common.tabs.Cooks} actions={actions}>
      {isEmpty && (
        <ScrollContent>
          <CookListHeader />
          <EmptyState
            illustration={<GrillIllustration type="kettle" size={118} />}
            title={empty.title}
            message={empty.message}
            action={{ icon: 'add', label: empty.action, onPress: openNewCook }}
          />
        </ScrollContent>
      )}
      {!isEmpty && isSearching && <CookSearchPanel cooks={cooks} />}
      {!isEmpty && !isSearching && <CookList cooks={cooks} header={<CookListHeader />} />}
    </Screen>
  );
}
