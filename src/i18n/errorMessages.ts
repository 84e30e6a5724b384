import { ApiError, NetworkError } from '../utils/apiError';
import { logError } from '../utils/logError';
import en from './en.json';
import { i18n } from '.';

function isKnownErrorCode(code: string): code is keyof typeof en.errors {
  return code in en.errors;
}

/** Returns the user's words for an API error code. */
export function describeErrorCode(code: string): string {
  return i18n.t(`errors.${isKnownErrorCode(code) ? code : 'unexpected'}`);
}

export function describeError(error: unknown): string {
  if (error instanceof ApiError) return describeErrorCode(error.code);
  if (error instanceof NetworkError) {
    return i18n.t(error.isTimeout ? 'errors.timeout' : 'errors.offline');
  }
  logError(error);
  return i18n.t('errors.device');
}
