import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import type { TaskTemplateRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { getTaskTypeLabel, TASK_APPEARANCES } from '../../utils/tasks/tasks';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { SyncBadge } from '../common/SyncBadge';

export function TaskTemplateRow({ template }: { template: TaskTemplateRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormat();
  const { icon, tone } = TASK_APPEARANCES[template.icon];
  const { intervalDays, crewSize } = template;
  return (
    <ListRow
      icon={icon}
      tone={template.active ? tone : 'neutral'}
      title={getTaskTypeLabel(template.name)}
      subtitle={joinDetails(
        intervalDays !== null && t('taskTemplates.every', { count: intervalDays }),
        formatDuration(template.durationMin),
        crewSize > 1 && t('plans.personCount', { count: crewSize }),
      )}
      badges={
        <>
          {template.beforePlay && (
            <Badge icon="weather-sunset-up" tone="info" label={t('taskTemplates.beforePlay')} />
          )}
          {template.requiresCertificate && (
            <Badge
              icon="certificate-outline"
              tone="warning"
              label={t('taskTemplates.certificate')}
            />
          )}
          <SyncBadge recordId={template.id} />
        </>
      }
      onPress={() => navigation.navigate('TaskTemplateForm', { templateId: template.id })}
    />
  );
}
