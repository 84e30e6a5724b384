import { AbsenceFormScreen } from '../../screens/manager/AbsenceFormScreen';
import { AbsencesScreen } from '../../screens/manager/AbsencesScreen';
import { PlanNoticeScreen } from '../../screens/manager/PlanNoticeScreen';
import { TaskFormScreen } from '../../screens/manager/TaskFormScreen';
import { TaskTemplateFormScreen } from '../../screens/manager/TaskTemplateFormScreen';
import { TaskTemplatesScreen } from '../../screens/manager/TaskTemplatesScreen';
import type { SuggestionRead } from '../../types/api';
import { Stack, type ScreenGroups } from '../stack';

export type PlanningRoutes = {
  /** Edits taskId or suggestion. With neither, it adds a task for assigneeId. */
  TaskForm: { date: string; taskId?: string; suggestion?: SuggestionRead; assigneeId?: string };
  PlanNotice: { date: string };
  TaskTemplates: undefined;
  TaskTemplateForm: { templateId?: string } | undefined;
  Absences: undefined;
  AbsenceForm: { absenceId?: string; date?: string } | undefined;
};

export const planningScreens: ScreenGroups = {
  manager: (
    <>
      <Stack.Screen name="TaskForm" component={TaskFormScreen} />
      <Stack.Screen name="PlanNotice" component={PlanNoticeScreen} />
      <Stack.Screen name="TaskTemplates" component={TaskTemplatesScreen} />
      <Stack.Screen name="TaskTemplateForm" component={TaskTemplateFormScreen} />
      <Stack.Screen name="Absences" component={AbsencesScreen} />
      <Stack.Screen name="AbsenceForm" component={AbsenceFormScreen} />
    </>
  ),
};
