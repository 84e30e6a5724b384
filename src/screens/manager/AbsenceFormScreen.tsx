import { useTranslation } from 'react-i18next';

import { AbsenceForm } from '../../components/absences/AbsenceForm';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useAbsences } from '../../hooks/absences/useAbsences';
import { useExitOnRemoval } from '../../hooks/common/useExitOnRemoval';
import { useToday } from '../../hooks/common/useNow';
import { usePlanningData } from '../../hooks/plans/usePlanningData';
import type { StackScreenProps } from '../../navigation/routes';

export function AbsenceFormScreen({ route }: StackScreenProps<'AbsenceForm'>) {
  const { t } = useTranslation();
  const today = useToday();
  const { absenceId, date = today } = route.params ?? {};
  const query = usePlanningData();
  const absences = useAbsences();
  const absence = absences.data.find(({ id }) => id === absenceId);
  const isMissing = absenceId !== undefined && !absence;
  const isRemoved = isMissing && absences.status === 'ready';
  useExitOnRemoval(isRemoved);

  if (isRemoved) return null;
  if (isMissing) return <ScrollScreen title={t('absences.edit')} query={absences} />;
  if (query.status !== 'ready') return <ScrollScreen title={t('absences.mark')} query={query} />;
  return <AbsenceForm absence={absence} date={date} data={query.data} />;
}
