import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { RejectionBanner } from '../../components/common/RejectionBanner';
import { FormScreen } from '../../components/forms/FormScreen';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { MeasurementField } from '../../components/measurements/MeasurementField';
import { TargetGauge } from '../../components/measurements/TargetGauge';
import { useToast } from '../../context/ToastContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useForm } from '../../hooks/forms/useForm';
import { useMeasurementFormat } from '../../hooks/measurements/useMeasurementFormat';
import {
  useMeasurementTarget,
  useMeasurementTargetActions,
  useMeasurementTargets,
} from '../../hooks/measurements/useMeasurementTargets';
import type { StackScreenProps } from '../../navigation/routes';
import type { MeasurementType } from '../../types/api';
import { buildTargetSchema } from '../../utils/measurements/measurementForms';
import {
  buildInput,
  parseInputValue,
  requireInputValue,
} from '../../utils/measurements/measurementInput';

function TargetForm({ type }: { type: MeasurementType }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const scale = useMeasurementFormat().getScale(type);
  const target = useMeasurementTarget(type);
  const { saveTarget, deleteTarget } = useMeasurementTargetActions();
  const form = useForm({
    initialValues: {
      minimum: buildInput(target?.minimum, scale),
      maximum: buildInput(target?.maximum, scale),
    },
    schema: buildTargetSchema(scale),
    async onSubmit(values) {
      await saveTarget({
        type,
        minimum: requireInputValue(values.minimum, scale),
        maximum: requireInputValue(values.maximum, scale),
      });
      showToast({ message: t('measurementTargets.saved') });
    },
  });
  const minimum = parseInputValue(form.values.minimum, scale);
  const maximum = parseInputValue(form.values.maximum, scale);

  async function removeTarget(): Promise<void> {
    form.resetForm();
    await deleteTarget(type);
    navigation.goBack();
    showToast({ message: t('measurementTargets.removed') });
  }

  return (
    <FormScreen
      form={form}
      title={t('measurementTargets.target')}
      subtitle={t(`measurements.types.${type}`)}
      secondaryAction={
        target && (
          <Button
            label={t('common.remove')}
            variant="danger"
            flex={1.2}
            onPress={() => removeTarget().catch(showError)}
          />
        )
      }
    >
      <RejectionBanner recordId={type} />
      <Card>
        <MeasurementField name="minimum" label={t('measurementTargets.minimum')} scale={scale} />
        <MeasurementField name="maximum" label={t('measurementTargets.maximum')} scale={scale} />
        <AppText variant="secondary">{t('measurementTargets.hint')}</AppText>
      </Card>
      {minimum !== null && maximum !== null && minimum <= maximum && (
        <Card>
          <TargetGauge value={null} target={{ type, minimum, maximum }} />
        </Card>
      )}
    </FormScreen>
  );
}

export function MeasurementTargetFormScreen({ route }: StackScreenProps<'MeasurementTargetForm'>) {
  const { t } = useTranslation();
  const query = useMeasurementTargets();
  if (query.status !== 'ready')
    return <MissingRecordScreen title={t('measurementTargets.target')} query={query} />;
  return <TargetForm type={route.params.type} />;
}
