import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { ScrollViewInstance } from 'react-native';

import type { Form } from '../../hooks/forms/useForm';
import {
  readAreaTreated,
  type ApplicationContext,
  type ApplicationValues,
} from '../../utils/applications/formValues';
import { joinAreaNames } from '../../utils/applications/labels';
import { findRateError } from '../../utils/applications/schema';
import { joinDetails } from '../../utils/lists';
import { FormScreen } from '../forms/FormScreen';
import { AreaSection } from './AreaSection';
import { ProductSection } from './ProductSection';
import { RegisterSection } from './RegisterSection';
import { SprayerSection } from './SprayerSection';
import { TimeSection } from './TimeSection';
import { WarningSection } from './WarningSection';
import { WeatherSection } from './WeatherSection';

const LEADING_FIELDS = [
  'reason',
  'areaIds',
  'areaTreated',
  'products',
  'waterRate',
  'water',
  'tankSize',
];

interface ApplicationFormProps {
  form: Form<ApplicationValues>;
  context: ApplicationContext;
  title: string;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  onSaved?: () => void;
  /** Shown above the fields. */
  children: ReactNode;
}

/** The form that logs a tank mix, and that edits or amends one record. */
export function ApplicationForm({
  context,
  isSubmitDisabled,
  children,
  ...screenProps
}: ApplicationFormProps) {
  const { values, errors, submitCount } = screenProps.form;
  const scrollRef = useRef<ScrollViewInstance>(null);

  // The form is several screens long, so a refused save moves to the end that has the error.
  const scrollToErrors = useEffectEvent(() => {
    const invalidFields = Object.keys(errors);
    if (invalidFields.some((name) => LEADING_FIELDS.includes(name)))
      scrollRef.current?.scrollTo({ y: 0 });
    else if (invalidFields.length > 0) scrollRef.current?.scrollToEnd();
  });
  useEffect(() => {
    if (submitCount > 0) scrollToErrors();
  }, [submitCount]);

  const areaM2 = readAreaTreated(values, context);
  const isRateBlocked = values.products.some((product) => findRateError(product, context));
  return (
    <FormScreen
      {...screenProps}
      subtitle={joinDetails(
        joinAreaNames(values.areaIds, context),
        areaM2 > 0 && context.format.formatArea(areaM2),
      )}
      isSubmitDisabled={isSubmitDisabled || isRateBlocked}
      scrollRef={scrollRef}
    >
      {children}
      <AreaSection context={context} />
      <ProductSection context={context} />
      <SprayerSection context={context} />
      <TimeSection context={context} />
      <WeatherSection context={context} />
      <WarningSection context={context} />
      <RegisterSection context={context} />
    </FormScreen>
  );
}
