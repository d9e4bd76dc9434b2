import type { ReactElement } from 'react';

import { NotFoundScreen } from '@presentation/components/feedback/not-found-screen';
import { useLogbook } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';
import type { ScreenProps } from '@presentation/navigation/routes';

import { CardComposer } from './components/card-composer';

export function ShareCardScreen({ route }: ScreenProps<'ShareCard'>): ReactElement {
  const cook = useLogbook((state) => state.cooks.get(route.params.cookId));
  // A sync can delete or reopen the cook while this screen is open.
  if (cook?.status !== 'completed') return <NotFoundScreen {...texts.share.unavailable} />;
  return <CardComposer cook={cook} />;
}
