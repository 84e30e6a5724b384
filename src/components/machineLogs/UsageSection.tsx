import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useFormField } from '../../hooks/forms/useFormField';
import { spacing } from '../../theme/metrics';
import {
  calculateTypedMinutes,
  type MachineLogFormValues,
} from '../../utils/machines/machineLogForm';
import { isImplausibleDuration } from '../../utils/machines/machineLogs';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { IconTile } from '../common/IconTile';
import { FlexColumn, Row } from '../common/Row';
import { Segments } from '../common/Segments';
import { CheckboxField } from '../forms/CheckboxField';
import { FieldError, FieldRow } from '../forms/FieldFrame';
import { NumberField } from '../forms/TextField';

const PRESET_MINUTES = [30, 60, 120, 180];

function DurationSummary({ minutes }: { minutes: number | null }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  return (
    <Row accessible aria-live="polite" gap={spacing.gap}>
      <IconTile icon="timer-outline" tone={minutes === null ? 'neutral' : 'info'} size={48} />
      <FlexColumn>
        <AppText variant="secondary">{t('machineLogs.duration')}</AppText>
        <AppText variant="title" color={minutes === null ? 'textSecondary' : 'text'}>
          {formatDuration(minutes ?? 0)}
        </AppText>
      </FlexColumn>
    </Row>
  );
}

function DurationConfirmation() {
  const { t } = useTranslation();
  const { error } = useFormField('isDurationConfirmed');
  return (
    <>
      <Banner
        tone="warning"
        icon="alert-outline"
        title={t('machineLogs.implausibleTitle')}
        message={t('machineLogs.implausibleMessage')}
      />
      <CheckboxField name="isDurationConfirmed" label={t('machineLogs.confirmDuration')} />
      {error ? <FieldError message={error} /> : null}
    </>
  );
}

/** Takes two meter readings or the minutes used, and shows the duration that they give. */
export function UsageSection() {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { values, setFieldValue } = useFormikContext<MachineLogFormValues>();
  const minutes = calculateTypedMinutes(values);
  const resetConfirmation = (): void => void setFieldValue('isDurationConfirmed', false);

  return (
    <Card>
      <Segments
        role="radio"
        options={[
          { value: 'meter', label: t('machines.hourMeter') },
          { value: 'minutes', label: t('machineLogs.minutes') },
        ]}
        value={values.inputMode}
        onChange={(inputMode) => setFieldValue('inputMode', inputMode)}
      />
      {values.inputMode === 'meter' ? (
        <FieldRow>
          <NumberField
            name="meterStart"
            label={t('machineLogs.meterStart')}
            unit="h"
            onChangeText={resetConfirmation}
          />
          <NumberField
            name="meterEnd"
            label={t('machineLogs.meterEnd')}
            unit="h"
            onChangeText={resetConfirmation}
          />
        </FieldRow>
      ) : (
        <>
          <NumberField
            name="minutes"
            label={t('machineLogs.minutesUsed')}
            unit="min"
            keyboardType="number-pad"
            onChangeText={resetConfirmation}
          />
          <Row gap={6} isWrapping>
            {PRESET_MINUTES.map((preset) => (
              <Chip
                key={preset}
                role="radio"
                label={formatDuration(preset)}
                isSelected={preset === minutes}
                onPress={() => setFieldValue('minutes', String(preset))}
              />
            ))}
          </Row>
        </>
      )}
      <DurationSummary minutes={minutes} />
      {isImplausibleDuration(minutes ?? 0) && <DurationConfirmation />}
    </Card>
  );
}
