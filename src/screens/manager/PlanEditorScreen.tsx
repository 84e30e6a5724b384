import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../components/layout/ScrollScreen';

export function PlanEditorScreen() {
  const { t } = useTranslation();
  return <ScrollScreen title={t('tabs.plan')} />;
}
