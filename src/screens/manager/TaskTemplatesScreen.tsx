import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { SearchInput } from '../../components/common/SearchInput';
import { ListScreen } from '../../components/layout/ListScreen';
import { TaskTemplateRow } from '../../components/taskTemplates/TaskTemplateRow';
import { useTaskTemplates } from '../../hooks/taskTemplates/useTaskTemplates';
import type { StackScreenProps } from '../../navigation/routes';
import type { TaskTemplateRead } from '../../types/api';
import { matchesSearch } from '../../utils/search';
import { getTaskTypeLabel, sortTemplates } from '../../utils/tasks/tasks';

const SECTIONS = ['routine', 'asNeeded', 'inactive'] as const;

function getSection(template: TaskTemplateRead): (typeof SECTIONS)[number] {
  if (!template.active) return 'inactive';
  return template.intervalDays === null ? 'asNeeded' : 'routine';
}

export function TaskTemplatesScreen({ navigation }: StackScreenProps<'TaskTemplates'>) {
  const { t } = useTranslation();
  const templates = useTaskTemplates();
  const [searchText, setSearchText] = useState('');
  const matches = sortTemplates(templates.data).filter(({ name }) =>
    matchesSearch(getTaskTypeLabel(name), searchText),
  );
  return (
    <ListScreen
      title={t('taskTemplates.title')}
      subtitle={t('taskTemplates.subtitle')}
      query={templates}
      items={SECTIONS.flatMap((section) =>
        matches.filter((template) => getSection(template) === section),
      )}
      renderRow={(template) => <TaskTemplateRow template={template} />}
      getSectionTitle={(template) => t(`taskTemplates.sections.${getSection(template)}`)}
      controls={<SearchInput value={searchText} onChange={setSearchText} />}
      emptyState={
        <EmptyState
          icon="clipboard-list-outline"
          title={t(searchText ? 'states.noMatches' : 'taskTemplates.emptyTitle')}
          message={t('taskTemplates.emptyMessage')}
        />
      }
      actions={
        <Button
          label={t('taskTemplates.add')}
          icon="plus"
          flex={1}
          onPress={() => navigation.navigate('TaskTemplateForm')}
        />
      }
    />
  );
}
