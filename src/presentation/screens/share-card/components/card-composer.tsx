import { type ComponentRef, type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';

import { shareCard } from '@application/share/share-card';
import type { Cook } from '@domain/cooks/cook';
import { CARD_FORMATS, type CardDesign } from '@domain/share/card-design';
import { createOptions } from '@presentation/components/controls/option';
import { SegmentedControl } from '@presentation/components/controls/segmented-control';
import { Footer } from '@presentation/components/layout/footer';
import { Screen } from '@presentation/components/layout/screen';
import { ScrollContent } from '@presentation/components/layout/scroll-content';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { useApplication } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';
import { SPACING } from '@presentation/theme/metrics';

import { CardImage } from './card-image';
import { CardPreview } from './card-preview';
import { TemplatePicker } from './template-picker';
import { useCardContent } from '../hooks/use-card-content';
import { useCardPhoto } from '../hooks/use-card-photo';

const FORMAT_OPTIONS = createOptions(CARD_FORMATS, texts.share.formats);

export function CardComposer({ cook }: { cook: Cook }): ReactElement {
  const application = useApplication();
  const { showToast } = useOverlays();
  const content = useCardContent(cook);
  const photo = useCardPhoto(cook.photoIds[0]);
  const cardRef = useRef<ComponentRef<typeof View>>(null);
  const [design, setDesign] = useState<CardDesign>({ format: 'story', template: 'ember' });
  const [isSharing, setIsSharing] = useState(false);

  function changeDesign(changes: Partial<CardDesign>): void {
    // A change of format during a capture would stretch the card to the other format's size.
    if (!isSharing) setDesign({ ...design, ...changes });
  }

  async function shareDesign(): Promise<void> {
    if (cardRef.current === null) return;
    setIsSharing(true);
    const result = await shareCard(application, {
      view: cardRef.current,
      title: cook.title,
      design,
    });
    setIsSharing(false);
    if (!result.ok) showToast({ message: texts.share.errors[result.error], tone: 'error' });
  }

  return (
    <Screen title={texts.share.title} leadingButton="close">
      <ScrollContent alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <CardPreview content={content} format={design.format}>
          <CardImage ref={cardRef} content={content} photo={photo} design={design} />
        </CardPreview>
        <SegmentedControl
          label={texts.share.format}
          options={FORMAT_OPTIONS}
          value={design.format}
          onChange={(format) => changeDesign({ format })}
        />
        <TemplatePicker
          value={design.template}
          onChange={(template) => changeDesign({ template })}
        />
      </ScrollContent>
      <Footer
        buttons={[
          {
            label: isSharing ? texts.share.busy : texts.share.action,
            icon: 'share-outline',
            isBusy: isSharing || photo.isLoading,
            onPress: shareDesign,
          },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 1, paddingBottom: SPACING.md } });
