import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { useCourse } from '../../context/AccountContext';
import { useTimezones } from '../../hooks/course/useTimezones';
import { formatTimezone } from '../../utils/course/courseForms';
import { PickerField } from '../forms/PickerField';

/** The course's and the phone's timezones come first, and are on offer offline too. */
export function TimezoneField({ name }: { name: string }) {
  const { t } = useTranslation();
  const courseTimezone = useCourse().timezone;
  const phoneTimezone = getCalendars()[0].timeZone;
  const timezones = new Set([
    courseTimezone,
    phoneTimezone ?? courseTimezone,
    ...useTimezones().data,
  ]);
  return (
    <PickerField
      name={name}
      label={t('course.timezone')}
      hint={t('course.timezoneHint')}
      options={[...timezones].map((timezone) => ({
        value: timezone,
        label: formatTimezone(timezone),
        description: timezone === phoneTimezone ? t('course.phoneTimezone') : undefined,
      }))}
    />
  );
}
