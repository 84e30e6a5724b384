import { useTranslation } from 'react-i18next';

import { RejectionBanner } from '../../components/common/RejectionBanner';
import { SyncBadge } from '../../components/common/SyncBadge';
import { CourseMapCard } from '../../components/course/CourseMapCard';
import { TimezoneField } from '../../components/course/TimezoneField';
import { SegmentField } from '../../components/forms/ChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormSection } from '../../components/forms/FormSection';
import { PickerField } from '../../components/forms/PickerField';
import { TextField } from '../../components/forms/TextField';
import { useCourse } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import { useCourseActions } from '../../hooks/course/useCourseActions';
import { useForm } from '../../hooks/forms/useForm';
import { courseSchema } from '../../utils/courseForms';
import { DAYS_PER_WEEK, getIsoWeekday, getWeekStart, listLocalDates } from '../../utils/dates';
import { joinDetails } from '../../utils/lists';
import { pickChangedFields } from '../../utils/records';
import { getDisplayUnit } from '../../utils/units';

const GRASS_TYPES = ['cool', 'warm'] as const;
const UNIT_SYSTEMS = ['metric', 'us'] as const;
const EXAMPLE_QUANTITY_KINDS = ['area', 'largeArea', 'volume', 'speed', 'temperature'] as const;
const ISO_MONDAY = 1;

export function CourseFormScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { formatDate } = useFormat();
  const weekDates = listLocalDates(getWeekStart(useToday(), ISO_MONDAY), DAYS_PER_WEEK);
  const course = useCourse();
  const { updateCourse } = useCourseActions();
  const { name, address, timezone, grassType, firmnessUnit, units, firstDayOfWeek } = course;
  const form = useForm({
    initialValues: { name, address, timezone, grassType, firmnessUnit, units, firstDayOfWeek },
    schema: courseSchema,
    draftName: 'course',
    async onSubmit(values) {
      const trimmedValues = { ...values, ...courseSchema.cast(values) };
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
        <PickerField
          name="firstDayOfWeek"
          label={t('course.firstDayOfWeek')}
          options={weekDates.map((date) => ({
            value: getIsoWeekday(date),
            label: formatDate(date, 'weekday'),
          }))}
        />
      </FormSection>
    </FormScreen>
  );
}
