import { BrandingScreen } from '../../screens/admin/BrandingScreen';
import { IssueTaskFormScreen } from '../../screens/manager/IssueTaskFormScreen';
import { IssueDetailScreen } from '../../screens/shared/IssueDetailScreen';
import { IssueFormScreen } from '../../screens/shared/IssueFormScreen';
import { IssueListScreen } from '../../screens/shared/IssueListScreen';
import type { IssueFilter } from '../../utils/issues/issues';
import { Stack, type ScreenGroups } from '../stack';

export type IssuesRoutes = {
  IssueForm: { issueId?: string; machineId?: string } | undefined;
  IssueDetail: { issueId: string };
  IssueList: IssueFilter | undefined;
  IssueTaskForm: { issueId: string };
  Branding: undefined;
};

export const issuesScreens: ScreenGroups = {
  shared: (
    <>
      <Stack.Screen name="IssueForm" component={IssueFormScreen} />
      <Stack.Screen name="IssueDetail" component={IssueDetailScreen} />
      <Stack.Screen name="IssueList" component={IssueListScreen} />
    </>
  ),
  manager: <Stack.Screen name="IssueTaskForm" component={IssueTaskFormScreen} />,
  admin: <Stack.Screen name="Branding" component={BrandingScreen} />,
};
