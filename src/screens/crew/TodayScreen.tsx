import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../components/layout/ScrollScreen';

export function TodayScreen() {
  const { t } = useTranslation();
  return <ScrollScreen title={t('tabs.today')} />;
}
