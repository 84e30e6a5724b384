import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/common/useFormat';
import { useFormField } from '../../hooks/forms/useFormField';
import type { IssuePinState } from '../../hooks/issues/useIssuePin';
import { spacing } from '../../theme/metrics';
import type { IssuePin } from '../../utils/issues/issuePin';
import { joinDetails } from '../../utils/lists';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { PermissionBanner } from '../common/PermissionBanner';
import { FieldError } from '../forms/FieldFrame';
import { PinMap } from './PinMap';

interface PinFieldProps extends IssuePinState {
  /** The form must not scroll while the map is touched. */
  onTouchChange: (isTouched: boolean) => void;
}

/** Holds the form's "pin". */
export function PinField({ pin, devicePosition, isLocationDenied, onTouchChange }: PinFieldProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const field = useFormField<IssuePin | null>('pin');
  const error = pin ? undefined : field.error;

  function describePin(): string {
    if (!pin) return t(isLocationDenied ? 'issues.pin.place' : 'issues.pin.locating');
    return joinDetails(
      t('issues.pin.adjust'),
      pin.accuracyM !== null &&
        t('issues.pin.accuracy', { distance: formatQuantity('distance', pin.accuracyM) }),
    );
  }

  return (
    <View style={styles.field}>
      {isLocationDenied && (
        <PermissionBanner
          icon="map-marker-off-outline"
          title={t('issues.pin.deniedTitle')}
          message={t('issues.pin.deniedMessage')}
        />
      )}
      <Card isFlush outlineTone={error ? 'danger' : undefined}>
        <View
          onTouchStart={() => onTouchChange(true)}
          onTouchEnd={() => onTouchChange(false)}
          onTouchCancel={() => onTouchChange(false)}
          style={styles.map}
        >
          <PinMap pin={pin} devicePosition={devicePosition} onChange={field.setValue} />
        </View>
        <AppText variant="secondary" style={styles.caption}>
          {describePin()}
        </AppText>
      </Card>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
  map: { height: 176 },
  caption: { paddingHorizontal: spacing.card, paddingVertical: spacing.small },
});
