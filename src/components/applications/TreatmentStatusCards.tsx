import { useTranslation } from 'react-i18next';

import { useTreatmentStatus } from '../../hooks/applications/useTreatmentStatus';
import { Banner } from '../common/Banner';
import { Skeleton } from '../common/Skeleton';
import { FungicideIntervalCard } from './FungicideIntervalCard';
import { RegulatorProgressCard } from './RegulatorProgressCard';

export function TreatmentStatusCards() {
  const { t } = useTranslation();
  const { status, data, refetch } = useTreatmentStatus();
  if (status === 'loading') return <Skeleton cardCount={2} />;
  if (status !== 'ready') {
    return (
      <Banner
        tone="neutral"
        icon={status === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'}
        title={t('treatments.unavailable')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  return (
    <>
      <FungicideIntervalCard fungicides={data.fungicides} />
      <RegulatorProgressCard regulators={data.regulators} />
    </>
  );
}
