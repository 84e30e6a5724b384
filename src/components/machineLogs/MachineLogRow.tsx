import { useNavigation } from '@react-navigation/native';

import { useIsManager } from '../../context/AccountContext';
import { useFormat } from '../../hooks/common/useFormat';
import type { MachineLogRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { getTaskTypeLabel } from '../../utils/tasks/tasks';
import { RecordRow } from '../corrections/RecordRow';

interface MachineLogRowProps {
  log: MachineLogRead;
  /** For a list of one machine's logs, where the operator is the title. */
  isMachineHidden?: boolean;
  /** For a list whose section titles already give the date. The task is shown instead. */
  isDateHidden?: boolean;
}

export function MachineLogRow({ log, isMachineHidden, isDateHidden }: MachineLogRowProps) {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const { formatDuration, formatRelativeDate } = useFormat();
  return (
    <RecordRow
      record={log}
      title={isMachineHidden ? log.userName : log.machineName}
      subtitle={joinDetails(
        isManager && !isMachineHidden && log.userName,
        isDateHidden
          ? log.taskType && getTaskTypeLabel(log.taskType)
          : formatRelativeDate(log.date),
      )}
      valueText={formatDuration(log.minutes)}
      onPress={() => navigation.navigate('MachineLogDetail', { logId: log.id })}
    />
  );
}
