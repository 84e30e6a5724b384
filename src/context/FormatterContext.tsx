import { createContext, useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormatter, type DateFormatter } from '../utils/dateFormatter';
import { createQuantityFormatter, type QuantityFormatter } from '../utils/quantityFormatter';
import { useCourse } from './AccountContext';

export type Formatter = DateFormatter & QuantityFormatter;

export const FormatterContext = createContext<Formatter | null>(null);

export function FormatterProvider({ children }: PropsWithChildren) {
  const { timezone, units } = useCourse();
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const formatter = useMemo(
    () => ({
      ...createDateFormatter({ t, language, timezone, units }),
      ...createQuantityFormatter(language, units),
    }),
    [t, language, timezone, units],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
