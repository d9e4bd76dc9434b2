import { type ReactElement, useState } from 'react';

import { deleteCook } from '@application/cooks/cook-operations';
import type { Cook } from '@domain/cooks/cook';
import { NotFoundScreen } from '@presentation/components/feedback/not-found-screen';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { useApplication, useLogbook } from '@presentation/hooks/use-application';
import { useLastDefined } from '@presentation/hooks/use-last-defined';
import { useWriteFeedback } from '@presentation/hooks/use-write-feedback';
import { texts } from '@presentation/i18n';
import type { ScreenProps } from '@presentation/navigation/routes';

import { CompletedCook } from './components/completed-cook';
import { LiveCook } from './components/live-cook';
import { PlannedCook } from './components/planned-cook';

const STATUS_VIEWS = { planned: PlannedCook, in_progress: LiveCook, completed: CompletedCook };

export function CookDetailScreen({ route, navigation }: ScreenProps<'CookDetail'>): ReactElement {
  const application = useApplication();
  const { confirmAction, showToast } = useOverlays();
  const checkWrite = useWriteFeedback();
  const storedCook = useLogbook((state) => state.cooks.get(route.params.cookId));
  const lastCook = useLastDefined(storedCook);
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion({ id, title }: Cook): Promise<void> {
    const { deletion } = texts.cookDetail;
    const isConfirmed = await confirmAction({
      title: deletion.title,
      message: deletion.message(title),
      confirmLabel: texts.common.delete,
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setIsDeleting(true);
    if (await checkWrite(deleteCook(application, id))) {
      if (navigation.isFocused()) navigation.goBack();
      showToast({ message: deletion.toast });
    } else {
      setIsDeleting(false);
    }
  }

  // Only a deletion from this screen keeps the record visible. One from sync shows not-found.
  const cook = isDeleting ? lastCook : storedCook;
  if (cook === undefined) return <NotFoundScreen {...texts.cookDetail.notFound} />;

  const StatusView = STATUS_VIEWS[cook.status];
  return <StatusView key={cook.id} cook={cook} onDelete={() => void confirmDeletion(cook)} />;
}
