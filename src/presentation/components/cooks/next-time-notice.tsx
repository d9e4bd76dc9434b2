import type { ReactElement } from 'react';

import { Notice } from '@presentation/components/feedback/notice';
import { useLogbook } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';

/** The "Next time" note of the cook that "Cook again" copied, if it has one. */
export function NextTimeNotice({
  sourceCookId,
}: {
  sourceCookId: string | null;
}): ReactElement | null {
  const note = useLogbook(({ cooks }) =>
    sourceCookId === null ? '' : (cooks.get(sourceCookId)?.nextTimeNote ?? ''),
  );
  if (note.trim() === '') return null;
  return <Notice icon="bulb-outline" title={texts.cookForm.nextTime} message={note} />;
}
