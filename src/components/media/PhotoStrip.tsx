import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii } from '../../theme/metrics';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { MediaImage } from './MediaImage';
import { PhotoViewer } from './PhotoViewer';

interface PhotoStripProps {
  photoKeys: string[];
  /** Makes the photos the main content of the screen. */
  isLarge?: boolean;
}

function getLargeTileStyle(index: number, photoCount: number) {
  if (photoCount === 2) return styles.halfTile;
  return index === 0 ? styles.fullTile : styles.smallTile;
}

/** Photos that share a row's width. Each opens the viewer. */
export function PhotoStrip({ photoKeys, isLarge }: PhotoStripProps) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const total = photoKeys.length;
  return (
    <Row isWrapping>
      {photoKeys.map((mediaKey, index) => {
        const tileStyle = isLarge ? getLargeTileStyle(index, total) : styles.smallTile;
        return (
          <Touchable
            key={mediaKey}
            aria-label={t('photos.position', { number: index + 1, total })}
            onPress={() => setOpenIndex(index)}
            style={tileStyle}
          >
            <MediaImage
              mediaKey={mediaKey}
              isThumbnail={tileStyle !== styles.fullTile}
              style={styles.image}
            />
          </Touchable>
        );
      })}
      {openIndex !== null && (
        <PhotoViewer
          photos={photoKeys.map((mediaKey) => ({ mediaKey }))}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  fullTile: { width: '100%', height: 210 },
  halfTile: { flex: 1, height: 170 },
  smallTile: { flex: 1, height: 92 },
  image: { flex: 1, borderRadius: radii.card },
});
