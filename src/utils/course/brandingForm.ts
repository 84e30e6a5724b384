import { object, string, type Schema } from 'yup';

import { i18n } from '../../i18n';
import type { CourseRead } from '../../types/api';
import { getMediaKey } from '../media';
import { parseHexColor } from './brandColor';

export interface Branding {
  logoKey: string | null;
  brandColor: string;
}

export function getBranding({ logoUrl, brandColor }: CourseRead): Branding {
  return { logoKey: logoUrl && getMediaKey(logoUrl), brandColor };
}

export function buildBrandingSchema(): Schema {
  return object({
    brandColor: string().test(
      'hexColor',
      i18n.t('branding.invalidColor'),
      (text = '') => parseHexColor(text) !== null,
    ),
  });
}
