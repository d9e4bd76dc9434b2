import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@presentation/components/controls/button';
import { useApplication } from '@presentation/hooks/use-application';
import { usePlatformComponents } from '@presentation/hooks/use-platform-components';
import { texts } from '@presentation/i18n';
import type { ScreenProps } from '@presentation/navigation/routes';
import { COLUMN_STYLE, CONTROL_SIZES, GUTTER, SPACING } from '@presentation/theme/metrics';

import type { TourSubject } from './components/art-panel';
import { CooksArt } from './components/cooks-art';
import { GrillsArt } from './components/grills-art';
import { PageIndicator } from './components/page-indicator';
import { RecipesArt } from './components/recipes-art';
import { TourPage } from './components/tour-page';
import { WidgetsArt } from './components/widgets-art';

const PAGES: { subject: TourSubject; Art: ComponentType }[] = [
  { subject: 'cooks', Art: CooksArt },
  { subject: 'grills', Art: GrillsArt },
  { subject: 'recipes', Art: RecipesArt },
  { subject: 'widgets', Art: WidgetsArt },
];

export function TourScreen({ navigation }: ScreenProps<'Tour'>): ReactElement {
  const { updateSettings } = useApplication().settings.getState();
  const { Pager } = usePlatformComponents();
  const insets = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(0);
  const nextPage = PAGES[pageIndex + 1];
  const isLastPage = nextPage === undefined;

  // Android's back button dismisses the tour as Skip does.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        if (data.action.type === 'GO_BACK') void updateSettings({ tourSeen: true });
      }),
    [navigation, updateSettings],
  );

  function showNextPage(): void {
    if (isLastPage) return;
    setPageIndex(pageIndex + 1);
    // A screen reader's focus stays on the button, so it would not read the new page.
    const { title, message } = texts.tour.pages[nextPage.subject];
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }

  function finishTour(): void {
    // The result is ignored: after a failed write, the tour only shows again at the next launch.
    void updateSettings({ tourSeen: true });
    navigation.popTo('Tabs', { screen: 'Cooks' });
  }

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, SPACING.md) },
      ]}
    >
      <View style={styles.header}>
        {!isLastPage && (
          <Button label={texts.tour.skip} variant="plain" isPill onPress={finishTour} />
        )}
      </View>
      <Pager pageIndex={pageIndex} onPageIndexChange={setPageIndex}>
        {PAGES.map(({ subject, Art }, index) => (
          <TourPage key={subject} subject={subject} isCurrent={index === pageIndex}>
            <Art />
          </TourPage>
        ))}
      </Pager>
      <View style={styles.footer}>
        <PageIndicator pageIndex={pageIndex} pageCount={PAGES.length} />
        <Button
          label={isLastPage ? texts.common.done : texts.tour.next}
          onPress={isLastPage ? finishTour : showNextPage}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    ...COLUMN_STYLE,
    minHeight: CONTROL_SIZES.touchTarget + SPACING.xs,
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.xs,
  },
  footer: { ...COLUMN_STYLE, gap: SPACING.lg, paddingTop: SPACING.md, paddingHorizontal: GUTTER },
});
