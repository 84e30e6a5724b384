import { useTranslation } from 'react-i18next';

import { RejectionBanner } from '../../components/common/RejectionBanner';
import { SyncBadge } from '../../components/common/SyncBadge';
import { CourseMapCard } from '../../components/course/CourseMapCard';
import { TimezoneField } from '../../components/course/TimezoneField';
import { ChipField, SegmentField } from '../../components/forms/ChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormSection } from '../../components/forms/FormSection';
import { TextField } from '../../components/forms/TextField';
import { useCourse } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import { useInitialValue } from '../../hooks/common/useInitialValue';
import { useCourseActions } from '../../hooks/course/useCourseActions';
import { useForm } from '../../hooks/forms/useForm';
import { useWeekdayOptions } from '../../hooks/users/useWeekdayOptions';
import { COURSE_SCHEMA } from '../../utils/course/courseForms';
import { joinDetails } from '../../utils/lists';
import { pickChangedFields } from '../../utils/records';
import { getDisplayUnit } from '../../utils/units';

const GRASS_TYPES = ['cool', 'warm'] as const;
const UNIT_SYSTEMS = ['metric', 'us'] as const;
const EXAMPLE_QUANTITY_KINDS = ['area', 'largeArea', 'volume', 'speed', 'temperature'] as const;

export function CourseFormScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const weekdayOptions = useWeekdayOptions();
  const course = useInitialValue(useCourse());
  const { updateCourse } = useCourseActions();
  const { name, address, timezone, grassType, firmnessUnit, units, firstDayOfWeek } = course;
  const form = useForm({
    initialValues: { name, address, timezone, grassType, firmnessUnit, units, firstDayOfWeek },
    schema: COURSE_SCHEMA,
    draftName: 'course',
    async onSubmit(values) {
      const trimmedValues = { ...values, ...COURSE_SCHEMA.cast(values) };
      await updateCourse(pickChangedFields(course, trimmedValues));
      showToast({ message: t('course.saved') });
    },
  });
  const unitSymbols = EXAMPLE_QUANTITY_KINDS.map(
    (kind) => getDisplayUnit(kind, form.values.units).symbol,
  );

  return (
    <FormScreen
      form={form}
      title={t('course.title')}
      subtitle={name}
      headerAction={<SyncBadge recordId={course.id} />}
    >
      <RejectionBanner recordId={course.id} />
      <CourseMapCard />
      <FormSection title={t('course.club')}>
        <TextField name="name" label={t('course.name')} autoCapitalize="words" />
        <TextField name="address" label={t('course.address')} autoCapitalize="words" isOptional />
        <TimezoneField name="timezone" />
      </FormSection>
      <FormSection title={t('course.turf')}>
        <SegmentField
          name="grassType"
          label={t('course.grassType')}
          hint={t(`course.grassHints.${form.values.grassType}`)}
          options={GRASS_TYPES.map((value) => ({ value, label: t(`course.grassTypes.${value}`) }))}
        />
        <TextField
          name="firmnessUnit"
          label={t('course.firmnessUnit')}
          hint={t('course.firmnessHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FormSection>
      <FormSection title={t('course.display')}>
        <SegmentField
          name="units"
          label={t('course.units')}
          hint={joinDetails(...unitSymbols)}
          options={UNIT_SYSTEMS.map((value) => ({
            value,
            label: t(`course.unitSystems.${value}`),
          }))}
        />
        <ChipField
          name="firstDayOfWeek"
          label={t('course.firstDayOfWeek')}
          options={weekdayOptions}
        />
      </FormSection>
    </FormScreen>
  );
}
