import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import type { WindDirection } from '../../types/api';
import {
  readTimeRange,
  type ApplicationContext,
  type ApplicationValues,
} from '../../utils/applications/formValues';
import { formatWindDirection } from '../../utils/applications/labels';
import { countMinutesBetween, MINUTES_PER_HOUR } from '../../utils/dates';
import { NoteBox } from '../common/NoteBox';
import { FieldRow } from '../forms/FieldFrame';
import { FormSection } from '../forms/FormSection';
import { PickerField } from '../forms/PickerField';
import { NumberField } from '../forms/TextField';
import { WarningCheckboxes } from './WarningCheckboxes';

const MAIN_DIRECTIONS: WindDirection[] = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
/** A forecast further than this from the end of the work does not describe it. */
const MAX_FORECAST_OFFSET_MINUTES = 4 * MINUTES_PER_HOUR;

export function WeatherSection({ context }: { context: ApplicationContext }) {
  const { t } = useTranslation();
  const { formatShortDateTime, getUnit } = useFormat();
  const { values, initialValues, setFieldValue } = useFormikContext<ApplicationValues>();
  const { forecastTime, windDir } = values;
  const { endAt } = readTimeRange(values, context.timezone);
  const isForecastDistant =
    forecastTime !== null &&
    Math.abs(countMinutesBetween(forecastTime, endAt)) > MAX_FORECAST_OFFSET_MINUTES;
  const directions = new Set(windDir ? [...MAIN_DIRECTIONS, windDir] : MAIN_DIRECTIONS);
  const clearForecastTime = (): void => void setFieldValue('forecastTime', null);

  return (
    <>
      <FormSection
        title={t('applications.form.weatherTitle')}
        detail={
          forecastTime
            ? t('applications.form.weatherSource', { time: formatShortDateTime(forecastTime) })
            : undefined
        }
      >
        {initialValues.wind === '' && <NoteBox text={t('applications.form.noForecast')} />}
        {isForecastDistant && (
          <NoteBox tone="warning" text={t('applications.form.distantForecast')} />
        )}
        <FieldRow minFieldWidth={92}>
          <NumberField
            name="wind"
            label={t('applications.fields.wind')}
            unit={getUnit('speed').symbol}
            onChangeText={clearForecastTime}
          />
          <PickerField
            name="windDir"
            label={t('applications.fields.windDir')}
            placeholder="–"
            options={[...directions].map((value) => ({
              value,
              label: formatWindDirection(value, t),
            }))}
            onChange={clearForecastTime}
          />
          <NumberField
            name="temperature"
            label={t('applications.fields.temperature')}
            unit={getUnit('temperature').symbol}
            isSigned
            onChangeText={clearForecastTime}
          />
        </FieldRow>
      </FormSection>
      <WarningCheckboxes context={context} />
    </>
  );
}
