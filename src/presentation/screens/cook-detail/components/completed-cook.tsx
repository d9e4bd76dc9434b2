import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getFoodArt } from '@presentation/components/art/food-art';
import { Card } from '@presentation/components/layout/card';
import { Footer } from '@presentation/components/layout/footer';
import { HeroScreen } from '@presentation/components/layout/hero-screen';
import { PhotoStrip } from '@presentation/components/photos/photo-strip';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';
import { useAppNavigation } from '@presentation/navigation/routes';
import { SPACING } from '@presentation/theme/metrics';

import { TemperatureChart } from './chart/temperature-chart';
import { CookDetails } from './cook-details';
import { CookOverview } from './cook-overview';
import { NextTimeSection } from './next-time-section';
import { PeakOffer } from './peak-offer';
import { RatingStars } from './rating-stars';
import { TimelineSection } from './timeline/timeline-section';
import { type CookViewProps, useHeaderActions } from '../hooks/use-header-actions';
import { useTimeline } from '../hooks/use-timeline';

export function CompletedCook({ cook, onDelete }: CookViewProps): ReactElement {
  const navigation = useAppNavigation();
  const actions = useHeaderActions({ cook, onDelete });
  const timeline = useTimeline(cook.id);
  // The invitation stays until the screen closes, so the stars do not move under the finger.
  const [showsInvitation] = useState(cook.rating === null);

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
      <CookOverview
        cook={cook}
        accessory={!showsInvitation && <RatingStars cook={cook} iconSize={24} />}
      />
      {showsInvitation && (
        <Card style={styles.invitation}>
          <Text variant="cardTitle" align="center">
            {texts.cookDetail.rating.invitation}
          </Text>
          <RatingStars cook={cook} iconSize={32} />
        </Card>
      )}
      <PeakOffer cook={cook} entries={timeline.entries} />
      <PhotoStrip photoIds={cook.photoIds} />
      <NextTimeSection cook={cook} />
      <CookDetails cook={cook} />
      <TimelineSection cook={cook} timeline={timeline}>
        <TemperatureChart cook={cook} entries={timeline.entries} />
      </TimelineSection>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  invitation: { alignItems: 'center', paddingBottom: SPACING.sm },
});
