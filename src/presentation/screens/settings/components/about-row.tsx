import type { ReactElement } from 'react';

import { Mark } from '@presentation/components/art/mark';
import { GroupRow } from '@presentation/components/layout/row-group';
import { Column } from '@presentation/components/layout/stacks';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { Text } from '@presentation/components/text/text';
import { useApplication } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';
import { SPACING } from '@presentation/theme/metrics';
import { useColors } from '@presentation/theme/use-theme';

function AboutContent({ versionText }: { versionText: string }): ReactElement {
  return (
    <Column style={{ alignItems: 'center', padding: SPACING.lg }}>
      <Mark size={84} color={useColors().primary} />
      <Text variant="label" color="textMuted">
        {versionText}
      </Text>
      <Text align="center">{texts.settings.about.promise}</Text>
    </Column>
  );
}

export function AboutRow(): ReactElement {
  const { openSheet } = useOverlays();
  const { row, title, version } = texts.settings.about;
  const versionText = version(useApplication().services.appShell.version);

  return (
    <GroupRow
      icon="information-circle-outline"
      title={row}
      subtitle={versionText}
      onPress={() =>
        openSheet({ title, renderContent: () => <AboutContent versionText={versionText} /> })
      }
    />
  );
}
