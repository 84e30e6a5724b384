import { useTranslation } from 'react-i18next';

import { Banner } from '../common/Banner';

export function DayNotice({ notice }: { notice: string }) {
  const { t } = useTranslation();
  if (!notice) return null;
  return <Banner tone="info" icon="bullhorn-outline" title={t('today.notice')} message={notice} />;
}
