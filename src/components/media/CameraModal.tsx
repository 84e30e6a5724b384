import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ViewfinderHandle } from '../../adapters/camera';
import { useAdapters } from '../../context/AdaptersContext';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { logError } from '../../utils/logError';
import { Banner } from '../common/Banner';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { PhotoModal } from './PhotoModal';

interface CameraModalProps {
  title: string;
  onCapture: (uri: string) => void;
  onOpenGallery: () => void;
  onClose: () => void;
}

export function CameraModal({ title, onCapture, onOpenGallery, onClose }: CameraModalProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Viewfinder } = useAdapters().camera;
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isShutterDisabled = !isReady || isCapturing;

  function takePhoto(): void {
    setIsCapturing(true);
    viewfinderRef.current?.takePhoto().then(onCapture, (error: unknown) => {
      logError(error);
      setHasFailed(true);
      setIsCapturing(false);
    });
  }

  return (
    <PhotoModal
      title={title}
      onClose={onClose}
      controls={
        <>
          <IconButton
            icon="image-multiple-outline"
            variant="onHeader"
            label={t('photos.openGallery')}
            onPress={onOpenGallery}
          />
          <Touchable
            aria-label={t('photos.shutter')}
            disabled={isShutterDisabled}
            onPress={takePhoto}
            style={[
              styles.shutter,
              { borderColor: colors.onHeader },
              isShutterDisabled && styles.disabled,
            ]}
          >
            <View style={[styles.shutterDisc, { backgroundColor: colors.onHeader }]} />
          </Touchable>
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
            variant="onHeader"
            color={isTorchOn ? 'accent' : 'onHeader'}
            label={t(isTorchOn ? 'photos.torchOff' : 'photos.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </>
      }
    >
      <Viewfinder
        ref={viewfinderRef}
        isTorchOn={isTorchOn}
        onReady={() => setIsReady(true)}
        onError={() => setHasFailed(true)}
      />
      {hasFailed && (
        <View style={styles.failure}>
          <Banner
            tone="warning"
            icon="camera-off-outline"
            title={t('photos.cameraFailed')}
            action={{ label: t('photos.useGallery'), onPress: onOpenGallery }}
          />
        </View>
      )}
    </PhotoModal>
  );
}

const styles = StyleSheet.create({
  shutter: { width: 80, height: 80, padding: 4, borderWidth: 4, borderRadius: radii.pill },
  shutterDisc: { flex: 1, borderRadius: radii.pill },
  disabled: { opacity: 0.4 },
  failure: { padding: spacing.margin },
});
