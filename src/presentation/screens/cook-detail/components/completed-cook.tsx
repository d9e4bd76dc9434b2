import type { ReactElement } from 'react';

import { getFoodArt } from '@presentation/components/art/food-art';
import { Footer } from '@presentation/components/layout/footer';
import { HeroScreen } from '@presentation/components/layout/hero-screen';
import { PhotoStrip } from '@presentation/components/photos/photo-strip';
import { texts } from '@presentation/i18n';
import { useAppNavigation } from '@presentation/navigation/routes';

import { CookDetails } from './cook-details';
import { CookOverview } from './cook-overview';
import { type CookViewProps, useHeaderActions } from '../hooks/use-header-actions';

export function CompletedCook({ cook, onDelete }: CookViewProps): ReactElement {
  const navigation = useAppNavigation();
  const actions = useHeaderActions({ cook, onDelete });

  return (
    <HeroScreen
      title={cook.title}
      photoIds={cook.photoIds}
      art={getFoodArt(cook)}
      actions={actions}
      footer={
        <Footer
          buttons={[
            {
              label: texts.cookDetail.cookAgain,
              icon: 'repeat',
              onPress: () => navigation.navigate('CookForm', { sourceCookId: cook.id }),
            },
            {
              label: texts.cookDetail.shareCard,
              icon: 'share-outline',
              variant: 'secondary',
              onPress: () => navigation.navigate('ShareCard', { cookId: cook.id }),
            },
          ]}
        />
      }
    >
      <CookOverview cook={cook} accessory={null} />
      <PhotoStrip photoIds={cook.photoIds} />
      <CookDetails cook={cook} />
    </HeroScreen>
  );
}
