import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing, touchTargets } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import type { Action } from '../common/TextLink';
import { Touchable } from '../common/Touchable';
import { MediaImage } from './MediaImage';

interface PhotoTileProps {
  mediaKey: string;
  number: number;
  onPress: () => void;
  onRemove?: () => void;
}

export function PhotoTile({ mediaKey, number, onPress, onRemove }: PhotoTileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Animated.View entering={ZoomIn} style={styles.cell}>
      <Touchable aria-label={t('photos.view', { number })} onPress={onPress} style={styles.tile}>
        <MediaImage mediaKey={mediaKey} isDraft style={styles.tile} />
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t('photos.remove', { number })}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <View style={[styles.removeDisc, { backgroundColor: colors.photoScrim }]}>
            <Icon name="close" size={18} color="onHeader" />
          </View>
        </Touchable>
      )}
    </Animated.View>
  );
}

interface AddPhotoTileProps extends Action {
  icon: IconName;
  /** Shown instead of label. */
  caption?: string;
  isBusy: boolean;
  /** Takes the rest of the row. */
  isWide: boolean;
}

export function AddPhotoTile({ icon, label, caption, isBusy, isWide, onPress }: AddPhotoTileProps) {
  const { foreground, background } = useTheme().tones.success;
  return (
    <View style={[styles.cell, isWide && styles.wideCell]}>
      <Touchable
        aria-label={label}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={() => onPress()}
        style={[
          styles.tile,
          styles.addTile,
          { backgroundColor: background, borderColor: foreground },
        ]}
      >
        {isBusy ? (
          <ActivityIndicator color={foreground} />
        ) : (
          <Icon name={icon} size={28} color="success" />
        )}
        <AppText variant="badge" color="success" isCentered>
          {caption ?? label}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '33.33%', padding: spacing.tight },
  wideCell: { flexGrow: 1 },
  tile: { flexGrow: 1, minHeight: 92, borderRadius: radii.card },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
    padding: spacing.tight,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: touchTargets.minimum,
    height: touchTargets.minimum,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeDisc: { padding: spacing.tight, borderRadius: radii.pill },
});
