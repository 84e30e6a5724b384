import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import type { TaskRead, TaskStatus } from '../../types/api';
import { playSuccessHaptic } from '../../utils/haptics';
import { getTaskTypeLabel } from '../../utils/tasks/tasks';
import { useErrorToast } from '../common/useErrorToast';
import { useTaskStatus } from '../plans/useTaskStatus';

interface TaskProgress {
  /** Confirms with a toast whose Undo restores the task's present status. */
  advanceTask: (task: TaskRead, status: TaskStatus, blockedReason?: string) => void;
  /** Takes a finished task back to in progress if it was started, and any other back to to-do. */
  revertTask: (task: TaskRead) => void;
}

export function useTaskProgress(): TaskProgress {
  const { t } = useTranslation();
  const setStatus = useTaskStatus();
  const showToast = useToast();
  const showError = useErrorToast();

  function describeChange(task: TaskRead, status: TaskStatus): string {
    return t(`taskDetail.toasts.${status}`, { task: getTaskTypeLabel(task.type) });
  }

  return {
    advanceTask(task, status, blockedReason) {
      const undoAction = {
        label: t('common.undo'),
        onPress: () => setStatus(task, task.status, task.blockedReason).catch(showError),
      };
      setStatus(task, status, blockedReason).then(() => {
        if (status === 'done') playSuccessHaptic();
        showToast({ message: describeChange(task, status), action: undoAction });
      }, showError);
    },
    revertTask(task) {
      const status = task.status === 'done' && task.startedAt ? 'inProgress' : 'todo';
      setStatus(task, status).then(
        () => showToast({ message: describeChange(task, 'todo') }),
        showError,
      );
    },
  };
}
