import { area as calculateSizeM2 } from '@turf/area';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useFormField } from '../../hooks/forms/useFormField';
import { radii, spacing } from '../../theme/metrics';
import type { AreaKind } from '../../types/api';
import type { Geometry } from '../../utils/map/geometry';
import { buildOutlineGeometry, type OutlineDraft } from '../../utils/map/outlineEditing';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { FlexColumn } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { FieldError } from '../forms/FieldFrame';
import { OutlineThumbnail } from '../outlines/OutlineThumbnail';

const PREVIEW_SIZE = 104;

interface AreaOutlineButtonProps {
  name: string;
  savedGeometry: Geometry | null;
  kind: AreaKind;
  onPress: () => void;
}

/** Shows the form's outline and its size, or a prompt to draw one. */
export function AreaOutlineButton({ name, savedGeometry, kind, onPress }: AreaOutlineButtonProps) {
  const { t } = useTranslation();
  const { formatArea } = useFormat();
  const { foreground, background } = useTheme().tones.success;
  const { value: draft, error } = useFormField<OutlineDraft | null>(name);
  const geometry = draft ? buildOutlineGeometry(draft) : savedGeometry;
  return (
    <>
      {geometry ? (
        <Touchable onPress={onPress} style={styles.preview}>
          <OutlineThumbnail
            geometry={geometry}
            variant={error ? 'invalid' : kind}
            size={PREVIEW_SIZE}
          />
          <FlexColumn style={styles.size}>
            <AppText variant="secondary">{t('areas.mapSize')}</AppText>
            <AppText variant="header">{formatArea(calculateSizeM2(geometry))}</AppText>
            <AppText variant="label" color="primary">
              {t('areas.editOutline')}
            </AppText>
          </FlexColumn>
        </Touchable>
      ) : (
        <Touchable
          aria-label={t('areas.drawOutline')}
          onPress={onPress}
          style={[styles.prompt, { borderColor: foreground, backgroundColor: background }]}
        >
          <Icon name="vector-polygon" size={30} color="success" />
          <AppText variant="strong" color="success" isCentered>
            {t('areas.drawOutline')}
          </AppText>
          <AppText variant="secondary" color="success" isCentered>
            {t('areas.drawHint')}
          </AppText>
        </Touchable>
      )}
      {error ? <FieldError message={error} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  size: { gap: spacing.tight },
  prompt: {
    alignItems: 'center',
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
