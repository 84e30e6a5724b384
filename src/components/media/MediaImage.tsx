import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useMediaSource, type MediaReference } from '../../hooks/media/useMediaSource';
import { Icon } from '../common/Icon';

interface MediaImageProps extends MediaReference {
  /** Without a label, the image is decorative. */
  label?: string;
  contentFit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** A photo or logo of the course. Once loaded, it is cached on disk and shows offline. */
export function MediaImage({ label, contentFit = 'cover', style, ...media }: MediaImageProps) {
  const source = useMediaSource(media);
  const backgroundColor = useTheme().tones.neutral.background;
  // A failed image is requested again when the connection changes.
  const attemptId = `${media.mediaKey}:${useIsOnline()}`;
  const [failedAttemptId, setFailedAttemptId] = useState<string | null>(null);

  return (
    <View
      {...(label && { accessible: true, role: 'img', 'aria-label': label })}
      style={[styles.frame, contentFit === 'cover' && { backgroundColor }, style]}
    >
      {failedAttemptId === attemptId ? (
        <Icon name="image-off-outline" color="textSecondary" />
      ) : (
        <Image
          source={source}
          alt=""
          contentFit={contentFit}
          cachePolicy="memory-disk"
          recyclingKey={media.mediaKey}
          // A contained image can be zoomed, which needs every pixel.
          allowDownscaling={contentFit === 'cover'}
          onLoad={() => setFailedAttemptId(null)}
          onError={() => setFailedAttemptId(attemptId)}
          style={[StyleSheet.absoluteFill, styles.image]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { pointerEvents: 'none' },
});
