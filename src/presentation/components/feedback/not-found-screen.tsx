import type { ReactElement } from 'react';

import { Screen } from '@presentation/components/layout/screen';
import { ScrollContent } from '@presentation/components/layout/scroll-content';
import { texts } from '@presentation/i18n';
import { useAppNavigation } from '@presentation/navigation/routes';

import { EmptyState } from './empty-state';

export function NotFoundScreen({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen leadingButton="close">
      <ScrollContent>
        <EmptyState
          icon="help-circle-outline"
          title={title}
          message={message}
          action={{ label: texts.common.back, onPress: navigation.goBack }}
        />
      </ScrollContent>
    </Screen>
  );
}
