import type { ReactElement } from 'react';

import { GroupRow, RowGroup } from '@presentation/components/layout/row-group';
import { Screen } from '@presentation/components/layout/screen';
import { ScrollContent } from '@presentation/components/layout/scroll-content';
import { SectionHeader } from '@presentation/components/text/section-header';
import { texts } from '@presentation/i18n';
import { useAppNavigation } from '@presentation/navigation/routes';

import { AboutRow } from './components/about-row';
import { AppIconSection } from './components/app-icon-section';
import { BackupRows } from './components/backup-rows';
import { NotificationRows } from './components/notification-rows';
import { SyncRows } from './components/sync-rows';
import { UnitRow } from './components/unit-row';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen title={texts.common.tabs.Settings}>
      <ScrollContent>
        <RowGroup>
          <UnitRow />
          <NotificationRows />
        </RowGroup>
        <AppIconSection />
        <SectionHeader title={texts.settings.yourData} />
        <RowGroup>
          <SyncRows />
          <BackupRows />
        </RowGroup>
        <RowGroup>
          <GroupRow
            icon="play-circle-outline"
            title={texts.settings.replayTour}
            onPress={() => navigation.navigate('Tour')}
          />
          <AboutRow />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
