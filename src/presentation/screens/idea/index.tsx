import { millisecondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { findSeasonalIdea, listRelatedIdeas } from '@domain/reminders/seasonal-ideas';
import { TECHNIQUE_ART } from '@presentation/components/art/food-art';
import { NotFoundScreen } from '@presentation/components/feedback/not-found-screen';
import { Footer } from '@presentation/components/layout/footer';
import { HeroScreen } from '@presentation/components/layout/hero-screen';
import { GroupRow, RowGroup } from '@presentation/components/layout/row-group';
import { Row } from '@presentation/components/layout/stacks';
import { SectionHeader } from '@presentation/components/text/section-header';
import { Tag } from '@presentation/components/text/tag';
import { Text } from '@presentation/components/text/text';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { useNow } from '@presentation/hooks/use-now';
import { texts } from '@presentation/i18n';
import type { ScreenProps } from '@presentation/navigation/routes';

export function IdeaScreen({ route, navigation }: ScreenProps<'Idea'>): ReactElement {
  const { formatMonthName } = useFormatters();
  const now = useNow(millisecondsInHour);
  const ideaTexts = texts.reminders.idea;
  const idea = findSeasonalIdea(route.params.ideaId);
  if (idea === undefined) return <NotFoundScreen {...ideaTexts.notFound} />;

  // A no-break space keeps each temperature on one line with its unit.
  const body = idea.body.replaceAll(' °', '\u00A0°');
  const planButton = {
    label: ideaTexts.plan,
    icon: 'calendar-outline',
    onPress: () => navigation.replace('CookForm', { title: idea.title }),
  } as const;

  return (
    <HeroScreen
      key={idea.id}
      title={idea.title}
      photoIds={[]}
      art={TECHNIQUE_ART.direct}
      actions={[]}
      footer={<Footer buttons={[planButton]} />}
    >
      <Row>
        <Tag icon="bulb-outline" label={ideaTexts.tag} />
      </Row>
      <Text role="heading" variant="title">
        {idea.title}
      </Text>
      <Text selectable>{body}</Text>
      <SectionHeader title={ideaTexts.more(formatMonthName(now))} />
      <RowGroup>
        {listRelatedIdeas(idea, now.getMonth() + 1).map(({ id, title }) => (
          <GroupRow
            key={id}
            icon="flame-outline"
            title={title}
            onPress={() => navigation.setParams({ ideaId: id })}
          />
        ))}
      </RowGroup>
    </HeroScreen>
  );
}
