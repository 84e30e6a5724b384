import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTaskProgress } from '../../hooks/tasks/useTaskProgress';
import type { TaskRead } from '../../types/api';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import type { Action } from '../common/TextLink';
import { BlockedSheet } from './BlockedSheet';

interface TaskActionsProps {
  task: TaskRead;
  /** The main action once the task is done. */
  continueAction: Action;
}

export function TaskActions({ task, continueAction }: TaskActionsProps) {
  const { t } = useTranslation();
  const { advanceTask, revertTask } = useTaskProgress();
  const [isBlockedSheetOpen, setIsBlockedSheetOpen] = useState(false);
  const { status } = task;

  if (status === 'done') {
    return (
      <>
        <Button
          label={t('taskDetail.reopen')}
          variant="outline"
          flex={1}
          onPress={() => revertTask(task)}
        />
        <Button {...continueAction} flex={2} />
      </>
    );
  }
  const doneAction = { label: t('taskDetail.done'), onPress: () => advanceTask(task, 'done') };
  return (
    <Row isWrapping style={styles.row}>
      {status !== 'blocked' && (
        <Button
          label={t('taskDetail.blocked')}
          variant="danger"
          onPress={() => setIsBlockedSheetOpen(true)}
          style={styles.secondary}
        />
      )}
      {status === 'inProgress' ? (
        <Button {...doneAction} icon="check" style={styles.primary} />
      ) : (
        <>
          <Button {...doneAction} variant="outline" style={styles.secondary} />
          <Button
            label={t(task.startedAt ? 'taskDetail.resume' : 'taskDetail.start')}
            icon="play"
            onPress={() => advanceTask(task, 'inProgress')}
            style={styles.primary}
          />
        </>
      )}
      <BlockedSheet
        isOpen={isBlockedSheetOpen}
        onConfirm={(reason) => advanceTask(task, 'blocked', reason)}
        onClose={() => setIsBlockedSheetOpen(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 5 },
});
