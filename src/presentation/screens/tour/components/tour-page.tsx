import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollContent } from '@presentation/components/layout/scroll-content';
import { Tag } from '@presentation/components/text/tag';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';
import { SPACING } from '@presentation/theme/metrics';

import { ArtPanel, type TourSubject } from './art-panel';

interface TourPageProps {
  subject: TourSubject;
  isCurrent: boolean;
  /** The art above the text. */
  children: ReactNode;
}

export function TourPage({ subject, isCurrent, children }: TourPageProps): ReactElement {
  const { tag, title, message } = texts.tour.pages[subject];
  return (
    <View aria-hidden={!isCurrent} style={styles.page}>
      <ScrollContent alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ArtPanel subject={subject}>{children}</ArtPanel>
        <View style={styles.copy}>
          <Tag label={tag} />
          <Text role="heading" variant="screenTitle">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </View>
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { justifyContent: 'center', gap: SPACING.xl, paddingBottom: SPACING.sm },
  // The minimum fits three lines of message, so the art has the same height on each page.
  copy: {
    minHeight: 146,
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
});
