import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { MINUTES_PER_HOUR } from '../../utils/dates';
import { BarChart } from '../charts/BarChart';
import { AppText } from '../common/AppText';

interface HoursChartProps {
  title: string;
  totals: { label: string; minutes: number }[];
}

export function HoursChart({ title, totals }: HoursChartProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();

  return (
    <>
      <AppText variant="caption">{title}</AppText>
      <BarChart
        title={title}
        tone="success"
        points={totals.map(({ label, minutes }) => ({ label, value: minutes / MINUTES_PER_HOUR }))}
        formatValue={(hours) => t('time.hours', { hours: formatNumber(hours, 1) })}
      />
    </>
  );
}
