import { useEffect, useEffectEvent, useRef, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewInstance, type ViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Form } from '../../hooks/forms/useForm';
import { spacing } from '../../theme/metrics';
import {
  readAreaTreated,
  type ApplicationContext,
  type ApplicationValues,
} from '../../utils/applications/formValues';
import { joinAreaNames } from '../../utils/applications/labels';
import { findRateError } from '../../utils/applications/schema';
import { listWarnings, requiresAcknowledgement } from '../../utils/applications/warnings';
import { joinDetails } from '../../utils/lists';
import { WarningBanner } from '../applications/WarningBanner';
import { FormScreen } from '../forms/FormScreen';
import { AreaSection } from './AreaSection';
import { ProductSection } from './ProductSection';
import { RegisterSection } from './RegisterSection';
import { SprayerSection } from './SprayerSection';
import { TimeSection } from './TimeSection';
import { WeatherSection } from './WeatherSection';

/** fieldNames are the fields whose errors the section shows. */
const SECTIONS: {
  Section: ComponentType<{ context: ApplicationContext }>;
  fieldNames: (keyof ApplicationValues)[];
}[] = [
  { Section: AreaSection, fieldNames: ['areaIds', 'areaTreated'] },
  { Section: ProductSection, fieldNames: ['products'] },
  { Section: SprayerSection, fieldNames: ['waterRate', 'water', 'tankSize'] },
  { Section: TimeSection, fieldNames: ['date', 'endTime'] },
  {
    Section: WeatherSection,
    fieldNames: ['wind', 'windDir', 'temperature', 'acknowledgedWarnings'],
  },
  {
    Section: RegisterSection,
    fieldNames: ['eppoCode', 'regNumber', 'activeIngredient', 'certNo', 'note'],
  },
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
  const animated = !useReducedMotion();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const sectionViews = useRef<(ViewInstance | null)[]>([]);

  // The form is several screens long, so a failed validation scrolls to the first error.
  const scrollToError = useEffectEvent(() => {
    const scrollView = scrollRef.current;
    const contentView = scrollView?.getInnerViewRef();
    if (!scrollView || !contentView) return;
    if (errors.reason) return scrollView.scrollTo({ y: 0, animated });
    const index = SECTIONS.findIndex(({ fieldNames }) => fieldNames.some((name) => errors[name]));
    sectionViews.current[index]?.measureLayout(contentView, (_left, top) =>
      scrollView.scrollTo({ y: top - spacing.gap, animated }),
    );
  });
  useEffect(() => {
    if (submitCount > 0) scrollToError();
  }, [submitCount]);

  const areaM2 = readAreaTreated(values, context);
  const isRateBlocked = values.products.some((product) => findRateError(product, context));
  // These do not prevent saving, so they go at the top, where a repeated mix shows them unscrolled.
  const advisoryWarnings = listWarnings(values, context).filter(
    (warning) => !requiresAcknowledgement(warning),
  );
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
      {advisoryWarnings.map((warning) => (
        <WarningBanner key={warning} warning={warning} />
      ))}
      {SECTIONS.map(({ Section }, index) => (
        <View
          key={index}
          ref={(view) => {
            sectionViews.current[index] = view;
          }}
          collapsable={false}
          style={styles.section}
        >
          <Section context={context} />
        </View>
      ))}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.gap },
});
