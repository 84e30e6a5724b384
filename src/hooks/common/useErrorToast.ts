import { useCallback } from 'react';

import { useToast } from '../../context/ToastContext';
import { describeError } from '../../i18n/errorMessages';

/** Returns a function that shows any error in the user's words. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return useCallback(
    (error) => showToast({ tone: 'danger', message: describeError(error) }),
    [showToast],
  );
}
