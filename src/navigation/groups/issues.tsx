import type { ScreenGroups } from '../stack';

export type IssuesRoutes = {
  IssueForm: { machineId?: string } | undefined;
  IssueDetail: { issueId: string };
  IssueList: undefined;
  Branding: undefined;
};

export const issuesScreens: ScreenGroups = {};
