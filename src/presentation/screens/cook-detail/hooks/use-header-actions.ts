import { addCookPhotos } from '@application/cooks/add-cook-photos';
import type { Cook } from '@domain/cooks/cook';
import type { IconButtonProps } from '@presentation/components/controls/icon-button';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { usePhotoPicker } from '@presentation/components/photos/use-photo-picker';
import { useApplication } from '@presentation/hooks/use-application';
import { useWriteFeedback } from '@presentation/hooks/use-write-feedback';
import { texts } from '@presentation/i18n';
import { useAppNavigation } from '@presentation/navigation/routes';

export interface CookViewProps {
  cook: Cook;
  onDelete: () => void;
}

/** Returns the header buttons: the camera while the cook is in progress or Edit, then the menu. */
export function useHeaderActions({ cook, onDelete }: CookViewProps): IconButtonProps[] {
  const application = useApplication();
  const navigation = useAppNavigation();
  const { chooseOption, showToast } = useOverlays();
  const checkWrite = useWriteFeedback();
  const { isAdding, pickNewPhotos } = usePhotoPicker();

  function editCook(): void {
    navigation.navigate('CookForm', { cookId: cook.id });
  }

  async function addPhotos(): Promise<void> {
    const newPhotos = await pickNewPhotos(cook.photoIds.length);
    if (newPhotos.length === 0) return;
    if (await checkWrite(addCookPhotos(application, cook.id, newPhotos))) {
      showToast({ message: texts.cookDetail.photosAdded(newPhotos.length) });
    }
  }

  const editAction = { icon: 'create-outline', label: texts.common.edit } as const;
  const photoAction = { icon: 'camera-outline', label: texts.photos.add } as const;

  async function openMenu(): Promise<void> {
    const action = await chooseOption({
      title: cook.title,
      options: [
        { value: 'edit', ...editAction },
        { value: 'add_photo', ...photoAction },
        { value: 'delete', icon: 'trash-outline', label: texts.common.delete, isDestructive: true },
      ],
    });
    if (action === 'edit') editCook();
    if (action === 'add_photo') await addPhotos();
    if (action === 'delete') onDelete();
  }

  return [
    cook.status === 'in_progress'
      ? { ...photoAction, isDisabled: isAdding, onPress: addPhotos }
      : { ...editAction, onPress: editCook },
    { icon: 'ellipsis-horizontal', label: texts.common.moreActions, onPress: openMenu },
  ];
}
