import { FormatterContext, type Formatter } from '../../context/FormatterContext';
import { useRequiredContext } from '../../context/useRequiredContext';

/** Formats values in the user's language, and in the course's timezone and units. */
export function useFormat(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
