import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import {
  readAreaSize,
  resetTotals,
  type ApplicationContext,
  type ApplicationValues,
} from '../../utils/applications/formValues';
import { AreaField, MultiAreaField } from '../areas/AreaField';
import { Card } from '../common/Card';
import { FieldRow } from '../forms/FieldFrame';
import { CalculatedField } from './CalculatedField';

export function AreaSection({ context }: { context: ApplicationContext }) {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<ApplicationValues>();
  const { format, record } = context;

  function changeAreas(areaIds: string[]): void {
    void setValues(resetTotals({ ...values, areaIds, areaTreated: null }));
  }

  return (
    <Card>
      <FieldRow minFieldWidth={130}>
        {record ? (
          <AreaField
            name="areaIds.0"
            label={t('applications.fields.area')}
            onChange={(areaId) => changeAreas(areaId ? [areaId] : [])}
          />
        ) : (
          <MultiAreaField
            name="areaIds"
            label={t('applications.fields.areas')}
            onChange={changeAreas}
          />
        )}
        {values.areaIds.length > 0 && (
          <CalculatedField
            name="areaTreated"
            label={t('applications.fields.areaTreated')}
            unit={format.getUnit('area').symbol}
            calculatedText={format.formatQuantityInput('area', readAreaSize(values, context), 0)}
            onChangeText={(areaTreated) => void setValues(resetTotals({ ...values, areaTreated }))}
          />
        )}
      </FieldRow>
    </Card>
  );
}
