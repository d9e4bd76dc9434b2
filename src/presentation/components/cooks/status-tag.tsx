import type { ReactElement } from 'react';

import type { CookStatus } from '@domain/cooks/cook';
import { Tag, type TagProps } from '@presentation/components/text/tag';
import { texts } from '@presentation/i18n';

const STATUS_STYLES: Record<CookStatus, Omit<TagProps, 'label'>> = {
  planned: { tone: 'info', icon: 'calendar-outline' },
  in_progress: { tone: 'primary', icon: 'flame' },
  completed: { tone: 'success', icon: 'checkmark' },
};

export function StatusTag({ status }: { status: CookStatus }): ReactElement {
  return <Tag label={texts.cooks.statuses[status]} {...STATUS_STYLES[status]} />;
}
