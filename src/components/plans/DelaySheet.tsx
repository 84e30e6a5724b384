import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useFormat } from '../../hooks/common/useFormat';
import { usePlanRevision } from '../../hooks/plans/usePlanRevision';
import { useWeather } from '../../hooks/weather/useWeather';
import { addMinutesWithinDay } from '../../utils/dates';
import { joinDetails } from '../../utils/lists';
import {
  buildDelayUpdate,
  DELAY_CAUSES,
  listUnstartedTasks,
  selectDelayCause,
} from '../../utils/plans/planDelay';
import { getPlanState, type EditablePlan } from '../../utils/plans/stagedUpdates';
import { countAssignees } from '../../utils/plans/workload';
import { findWeatherDay } from '../../utils/weather/weather';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Segments } from '../common/Segments';
import { Sheet } from '../common/Sheet';
import { DurationPicker } from '../tasks/DurationPicker';

const DELAY_PRESETS_MIN = [30, 60, 90, 120];
const DEFAULT_DELAY_MIN = 60;

interface DelayFormProps {
  plan: EditablePlan;
  onClose: () => void;
}

function DelayForm({ plan, onClose }: DelayFormProps) {
  const { t } = useTranslation();
  const { formatDuration, formatLocalTime } = useFormat();
  const revisePlans = usePlanRevision();
  const showError = useErrorToast();
  const forecast = findWeatherDay(useWeather().data.days, plan.date);
  const [cause, setCause] = useState(selectDelayCause(forecast));
  const [delayMin, setDelayMin] = useState(DEFAULT_DELAY_MIN);
  const tasks = listUnstartedTasks(plan);
  const [firstTask] = tasks;
  if (!firstTask) return <Banner tone="neutral" icon="check-all" title={t('planDelay.empty')} />;

  function confirmDelay(): void {
    onClose();
    const update = buildDelayUpdate(plan, delayMin, t(`planDelay.notices.${cause}`));
    const message = t('planDelay.done', { duration: formatDuration(delayMin) });
    revisePlans([{ plan, update }], message).catch(showError);
  }

  return (
    <>
      <Segments
        role="radio"
        options={DELAY_CAUSES.map((value) => ({ value, label: t(`planDelay.causes.${value}`) }))}
        value={cause}
        onChange={setCause}
      />
      <DurationPicker value={delayMin} presets={DELAY_PRESETS_MIN} onChange={setDelayMin} />
      <Banner
        tone="info"
        icon="clock-fast"
        title={t('planDelay.preview', {
          from: formatLocalTime(firstTask.start),
          to: formatLocalTime(addMinutesWithinDay(firstTask.start, delayMin)),
        })}
        message={joinDetails(
          t('planDelay.taskCount', { count: tasks.length }),
          t('plans.personCount', { count: countAssignees(tasks) }),
        )}
      />
      {getPlanState(plan) === 'changed' && (
        <AppText variant="secondary">{t('plans.includesStaged')}</AppText>
      )}
      <Button
        label={t(plan.status === 'published' ? 'planDelay.confirmAndNotify' : 'planDelay.confirm')}
        onPress={confirmDelay}
      />
    </>
  );
}

export function DelaySheet({ isOpen, plan, onClose }: DelayFormProps & { isOpen: boolean }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <Sheet
      isOpen={isOpen}
      title={t('planDelay.title')}
      subtitle={formatDate(plan.date, 'long')}
      onClose={onClose}
    >
      <DelayForm plan={plan} onClose={onClose} />
    </Sheet>
  );
}
