import { useTranslation } from 'react-i18next';

import { AbsenceForm } from '../../components/absences/AbsenceForm';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useExitOnRemoval } from '../../hooks/common/useExitOnRemoval';
import { useToday } from '../../hooks/common/useNow';
import { usePlanningData } from '../../hooks/plans/usePlanningData';
import type { StackScreenProps } from '../../navigation/routes';

export function AbsenceFormScreen({ route }: StackScreenProps<'AbsenceForm'>) {
  const { t } = useTranslation();
  const today = useToday();
  const { absenceId, date = today } = route.params ?? {};
  const query = usePlanningData();
  const absence = query.data.absences.find(({ id }) => id === absenceId);
  const isRemoved = absenceId !== undefined && !absence;
  useExitOnRemoval(isRemoved);

  if (isRemoved) return null;
  if (query.status !== 'ready') return <ScrollScreen title={t('absences.mark')} query={query} />;
  return <AbsenceForm absence={absence} date={date} data={query.data} />;
}
