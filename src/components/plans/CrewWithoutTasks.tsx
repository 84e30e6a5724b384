import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isAvailableForTasks, type Workload } from '../../utils/plans/workload';
import { Chip } from '../common/Chip';
import type { IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { SectionHeader } from '../common/SectionHeader';

interface UserChipsProps {
  title: string;
  icon: IconName;
  workloads: Workload[];
  onPress: (userId: string) => void;
}

function UserChips({ title, icon, workloads, onPress }: UserChipsProps) {
  if (workloads.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <Row isWrapping>
        {workloads.map(({ user }) => (
          <Chip key={user.id} icon={icon} label={user.name} onPress={() => onPress(user.id)} />
        ))}
      </Row>
    </>
  );
}

/** The crew who could still take a task on date, and those who are absent. */
export function CrewWithoutTasks({ date, workloads }: { date: string; workloads: Workload[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const emptyWorkloads = workloads.filter(({ tasks }) => tasks.length === 0);
  return (
    <>
      <UserChips
        title={t('plans.idleCrew')}
        icon="plus"
        workloads={emptyWorkloads.filter(isAvailableForTasks)}
        onPress={(assigneeId) => navigation.navigate('TaskForm', { date, assigneeId })}
      />
      <UserChips
        title={t('plans.absentCrew')}
        icon="account-off-outline"
        workloads={emptyWorkloads.filter(
          ({ unavailability }) => unavailability === 'assigneeAbsent',
        )}
        onPress={() => navigation.navigate('Absences')}
      />
    </>
  );
}
