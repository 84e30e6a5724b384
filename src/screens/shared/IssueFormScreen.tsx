import { IssueForm } from '../../components/issues/IssueForm';
import { MissingIssueScreen } from '../../components/issues/MissingIssueScreen';
import { useIssue } from '../../hooks/issues/useIssues';
import type { StackScreenProps } from '../../navigation/routes';

export function IssueFormScreen({ route: { params } }: StackScreenProps<'IssueForm'>) {
  const query = useIssue(params?.issueId);
  if (params?.issueId && !query.data) return <MissingIssueScreen query={query} />;
  return <IssueForm issue={query.data} machineId={params?.machineId} />;
}
