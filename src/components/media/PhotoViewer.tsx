import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { MediaReference } from '../../hooks/media/useMediaSource';
import { usePhotoZoom } from '../../hooks/media/usePhotoZoom';
import { clampValue } from '../../utils/numbers';
import { IconButton } from '../common/IconButton';
import { MediaImage } from './MediaImage';
import { PhotoModal } from './PhotoModal';

interface PhotoViewerProps {
  photos: MediaReference[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const lastIndex = photos.length - 1;
  const photo = photos[index];

  function changeIndex(indexChange: number): void {
    setIndex((current) => clampValue(current + indexChange, 0, lastIndex));
  }
  const { gesture, zoomStyle, toggleZoom, resetZoom, onLayout } = usePhotoZoom(changeIndex);

  function showAdjacentPhoto(indexChange: number): void {
    resetZoom();
    changeIndex(indexChange);
  }

  return (
    <PhotoModal
      title={t('photos.position', { number: index + 1, total: photos.length })}
      onClose={onClose}
      controls={
        <>
          <IconButton
            icon="chevron-left"
            variant="onHeader"
            label={t('photos.previous')}
            isDisabled={index === 0}
            onPress={() => showAdjacentPhoto(-1)}
          />
          <IconButton
            icon="magnify-plus-outline"
            variant="onHeader"
            label={t('photos.zoom')}
            onPress={toggleZoom}
          />
          <IconButton
            icon="chevron-right"
            variant="onHeader"
            label={t('photos.next')}
            isDisabled={index === lastIndex}
            onPress={() => showAdjacentPhoto(1)}
          />
        </>
      }
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={onLayout} style={StyleSheet.absoluteFill}>
          {photo && (
            <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
              {/* The cached thumbnail shows until the full image has loaded, and offline. */}
              <MediaImage
                {...photo}
                isThumbnail
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
              <MediaImage
                {...photo}
                label={t('photos.enlarged')}
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
            </Animated.View>
          )}
        </View>
      </GestureDetector>
    </PhotoModal>
  );
}
