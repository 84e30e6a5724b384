import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';
import { usePermission } from '../../hooks/common/usePermission';
import { useFormField } from '../../hooks/forms/useFormField';
import type { DraftImages } from '../../hooks/media/useDraftImages';
import { spacing } from '../../theme/metrics';
import { PermissionBanner } from '../common/PermissionBanner';
import { runAfterSheetCloses } from '../common/Sheet';
import { FieldError } from '../forms/FieldFrame';
import { CameraModal } from './CameraModal';
import { AddPhotoTile, PhotoTile } from './PhotoTiles';
import { PhotoViewer } from './PhotoViewer';

interface PhotoFieldProps {
  name: string;
  maxCount: number;
  images: DraftImages;
}

/** Holds the media keys of up to maxCount photos, from the camera or the gallery. */
export function PhotoField({ name, maxCount, images }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { camera, photos } = useAdapters();
  const { value: mediaKeys, error, setValue } = useFormField<string[]>(name);
  const { isImporting, importImages, deleteImages } = images;
  const cameraPermission = usePermission(camera);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const isCameraDenied = cameraPermission.status === 'denied';
  const photoCount = mediaKeys.length;
  const caption =
    photoCount > 0 ? t('photos.count', { number: photoCount, total: maxCount }) : undefined;

  async function addPhotos(getUris: () => Promise<string[]>): Promise<void> {
    setValue([...mediaKeys, ...(await importImages(getUris, 'jpeg'))]);
  }

  function openGallery(): void {
    void addPhotos(() => photos.pickImages(maxCount - photoCount));
  }

  async function openCamera(): Promise<void> {
    Keyboard.dismiss();
    setIsCameraOpen((await cameraPermission.requestPermission()) === 'granted');
  }

  function removePhoto(mediaKey: string): void {
    setValue(mediaKeys.filter((key) => key !== mediaKey));
    deleteImages([mediaKey]);
  }

  return (
    <View style={styles.field}>
      <View style={styles.grid}>
        {mediaKeys.map((mediaKey, index) => (
          <PhotoTile
            key={mediaKey}
            mediaKey={mediaKey}
            number={index + 1}
            onPress={() => setOpenIndex(index)}
            onRemove={isImporting ? undefined : () => removePhoto(mediaKey)}
          />
        ))}
        {photoCount < maxCount && !isCameraDenied && (
          <AddPhotoTile
            icon="camera-plus-outline"
            label={t('photos.add')}
            caption={caption}
            isBusy={isImporting}
            isWide={photoCount === 0}
            onPress={openCamera}
          />
        )}
        {photoCount < maxCount && (isCameraDenied || photoCount === 0) && (
          <AddPhotoTile
            icon="image-plus-outline"
            label={t('photos.gallery')}
            caption={caption}
            isBusy={isImporting}
            isWide={isCameraDenied && photoCount === 0}
            onPress={openGallery}
          />
        )}
      </View>
      {error ? <FieldError message={error} /> : null}
      {isCameraDenied && (
        <PermissionBanner
          icon="camera-off-outline"
          title={t('photos.cameraDeniedTitle')}
          message={t('photos.cameraDeniedMessage')}
        />
      )}
      {isCameraOpen && (
        <CameraModal
          title={t('photos.position', { number: photoCount + 1, total: maxCount })}
          onCapture={(uri) => {
            setIsCameraOpen(false);
            void addPhotos(async () => [uri]);
          }}
          onOpenGallery={() => {
            setIsCameraOpen(false);
            runAfterSheetCloses(openGallery);
          }}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
      {openIndex !== null && (
        <PhotoViewer
          photos={mediaKeys.map((mediaKey) => ({ mediaKey, isDraft: true }))}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.tight },
});
