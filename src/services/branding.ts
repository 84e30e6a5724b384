import { i18n } from '../i18n';
import type { Write } from '../sync/writes';
import type { Branding } from '../utils/brandingForm';

export function buildBrandingUpdate(courseId: string, changes: Partial<Branding>): Write {
  return {
    route: 'PATCH /course',
    recordId: courseId,
    body: changes,
    mediaKeys: changes.logoKey ? [changes.logoKey] : [],
    summary: i18n.t('branding.title'),
  };
}
