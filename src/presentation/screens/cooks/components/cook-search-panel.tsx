import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import type { Cook } from '@domain/cooks/cook';
import { buildCookSearchIndex, EMPTY_COOK_SEARCH, searchCooks } from '@domain/cooks/cook-search';
import { SearchField } from '@presentation/components/controls/search-field';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { ScrollContent } from '@presentation/components/layout/scroll-content';
import { useLogbook } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';
import { COLUMN_STYLE, GUTTER } from '@presentation/theme/metrics';

import { CookFilterChips } from './cook-filter-chips';
import { CookList } from './cook-list';

function NoMatches({ onClear }: { onClear: () => void }): ReactElement {
  const { title, message, action } = texts.cooks.search.noMatch;
  return (
    <ScrollContent contentContainerStyle={{ flexGrow: 0 }}>
      <EmptyState
        icon="search"
        title={title}
        message={message}
        action={{ label: action, variant: 'secondary', onPress: onClear }}
      />
    </ScrollContent>
  );
}

export function CookSearchPanel({ cooks }: { cooks: readonly Cook[] }): ReactElement {
  const grills = useLogbook((state) => state.grills);
  // React Compiler would cache the index together with the search, and rebuild it on each keystroke.
  const searchIndex = useMemo(() => buildCookSearchIndex(cooks, grills), [cooks, grills]);
  const [search, setSearch] = useState(EMPTY_COOK_SEARCH);
  const matches = searchCooks(searchIndex, search);

  return (
    <>
      <View style={[COLUMN_STYLE, { paddingHorizontal: GUTTER }]}>
        <SearchField
          autoFocus
          label={texts.cooks.search.open}
          placeholder={texts.cooks.search.placeholder}
          value={search.query}
          onChange={(query) => setSearch({ ...search, query })}
        />
      </View>
      <CookFilterChips
        filters={search}
        onChange={(changes) => setSearch({ ...search, ...changes })}
      />
      {matches.length > 0 ? (
        <CookList cooks={matches} scrollResetKey={search} />
      ) : (
        <NoMatches onClear={() => setSearch(EMPTY_COOK_SEARCH)} />
      )}
    </>
  );
}
