import { useRoute } from '@react-navigation/native';
import { type ReactElement, use, useEffect, useEffectEvent, useRef } from 'react';
import { ActivityIndicator } from 'react-native';
import * as z from 'zod';

import { deletePhotoFiles } from '@application/photos/photo-files';
import { MAX_PHOTO_COUNT, type NewPhoto } from '@domain/photos/photo';
import { Icon } from '@presentation/components/art/icon';
import { Button } from '@presentation/components/controls/button';
import { Pressable } from '@presentation/components/controls/pressable';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { PHOTO_TILE_STYLE, PhotoTiles } from '@presentation/components/photos/photo-strip';
import { usePhotoPicker } from '@presentation/components/photos/use-photo-picker';
import { SectionHeader } from '@presentation/components/text/section-header';
import { Text } from '@presentation/components/text/text';
import { useApplication } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';
import { SPACING } from '@presentation/theme/metrics';
import { createStylesHook, useColors } from '@presentation/theme/use-theme';

import { FormContext } from './form-context';

export const photoFieldSchema = z.object({
  photoIds: z.array(z.string()),
  /** The photos that were added in this form. Their files go when the form is discarded. */
  newPhotos: z.array(z.object({ id: z.string(), width: z.number(), height: z.number() })),
});

export type PhotoFieldValue = z.infer<typeof photoFieldSchema>;

interface PhotoFieldProps {
  value: PhotoFieldValue;
  onChange: (value: PhotoFieldValue) => void;
}

/** The "Photos" section of a form. */
export function PhotoField({ value, onChange }: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { services, drafts } = useApplication();
  const { chooseOption } = useOverlays();
  const { isAdding, pickNewPhotos } = usePhotoPicker();
  const setIsBusy = use(FormContext)?.setIsBusy;
  const routeKey = useRoute().key;
  // The value can change while a photo is being stored. It is `null` after unmount.
  const latestValueRef = useRef<PhotoFieldValue | null>(value);
  const { photoIds } = value;

  async function appendPhotos(addedPhotos: NewPhoto[]): Promise<void> {
    if (addedPhotos.length === 0) return;
    const addedIds = addedPhotos.map(({ id }) => id);
    const latestValue = latestValueRef.current;
    if (latestValue === null) return deletePhotoFiles(services.photoStore, addedIds);
    onChange({
      photoIds: [...latestValue.photoIds, ...addedIds],
      newPhotos: [...latestValue.newPhotos, ...addedPhotos],
    });
  }

  async function addPhotos(): Promise<void> {
    await appendPhotos(await pickNewPhotos(photoIds.length));
  }

  async function openPhotoMenu(index: number): Promise<void> {
    const action = await chooseOption({
      title: texts.photos.photoLabel(index, photoIds.length),
      options: index > 0 ? [MAKE_FIRST_OPTION, REMOVE_OPTION] : [REMOVE_OPTION],
    });
    const photoId = photoIds[index];
    const latestValue = latestValueRef.current;
    if (action === undefined || photoId === undefined || latestValue === null) return;

    const { newPhotos } = latestValue;
    const otherIds = latestValue.photoIds.filter((id) => id !== photoId);
    if (action === 'make_first') {
      onChange({ photoIds: [photoId, ...otherIds], newPhotos });
      return;
    }
    onChange({ photoIds: otherIds, newPhotos: newPhotos.filter(({ id }) => id !== photoId) });
    // The file of a saved photo stays until the form is saved.
    const isNew = newPhotos.some(({ id }) => id === photoId);
    if (isNew) await deletePhotoFiles(services.photoStore, [photoId]);
  }

  useEffect(() => {
    latestValueRef.current = value;
    return () => {
      latestValueRef.current = null;
    };
  }, [value]);

  const appendRecoveredPhotos = useEffectEvent(() => {
    void appendPhotos(drafts.takeRecoveredPhotos(routeKey));
  });
  useEffect(() => appendRecoveredPhotos(), []);

  useEffect(() => setIsBusy?.(isAdding), [isAdding, setIsBusy]);

  const addTile = (
    <Pressable
      role="button"
      label={texts.photos.add}
      disabled={isAdding}
      onPress={() => void addPhotos()}
      style={styles.addTile}
    >
      {isAdding ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name="camera-outline" size={26} color="primary" />
      )}
      <Text variant="caption" weight={700} color="primary" maxScale={1.2}>
        {texts.photos.add}
      </Text>
    </Pressable>
  );

  return (
    <>
      <SectionHeader title={texts.photos.title} detail={`${photoIds.length}/${MAX_PHOTO_COUNT}`} />
      <PhotoTiles photoIds={photoIds} onPressPhoto={openPhotoMenu} trailingTile={addTile} />
      {photoIds.length >= MAX_PHOTO_COUNT && (
        <Button
          variant="outline"
          icon="camera-outline"
          label={texts.photos.add}
          onPress={addPhotos}
        />
      )}
    </>
  );
}

const MAKE_FIRST_OPTION = {
  value: 'make_first',
  label: texts.photos.makeFirst,
  icon: 'star-outline',
} as const;

const REMOVE_OPTION = {
  value: 'remove',
  label: texts.photos.remove,
  icon: 'trash-outline',
  isDestructive: true,
} as const;

const useStyles = createStylesHook((colors) => ({
  addTile: {
    ...PHOTO_TILE_STYLE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
}));
