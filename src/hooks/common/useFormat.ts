import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCourse } from '../../context/AccountContext';
import { createDateFormatter, type DateFormatter } from '../../utils/dateFormatter';
import { createQuantityFormatter, type QuantityFormatter } from '../../utils/quantityFormatter';

export type Formatter = DateFormatter & QuantityFormatter;

/** Formats values in the user's language, and in the course's timezone and units. */
export function useFormat(): Formatter {
  const { timezone, units } = useCourse();
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(
    () => ({
      ...createDateFormatter({ t, language, timezone, units }),
      ...createQuantityFormatter(language, units),
    }),
    [t, language, timezone, units],
  );
}
