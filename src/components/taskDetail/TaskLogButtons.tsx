import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TaskRead } from '../../types/api';
import { buildTaskDefaults } from '../../utils/applications/initialValues';
import { Button } from '../common/Button';
import { Row } from '../common/Row';

export function TaskLogButtons({ task }: { task: TaskRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const taskDefaults = buildTaskDefaults(task);
  const { taskId, machineId } = taskDefaults;
  return (
    <Row gap={10} isWrapping>
      <Button
        label={t('taskDetail.logMachineUse')}
        variant="outline"
        onPress={() => navigation.navigate('MachineLogForm', { taskId, machineId })}
        style={styles.button}
      />
      <Button
        label={t('taskDetail.logApplication')}
        variant="outline"
        onPress={() => navigation.navigate('ApplicationForm', taskDefaults)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
