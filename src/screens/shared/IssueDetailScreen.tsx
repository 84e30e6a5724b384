import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RestrictionBanner } from '../../components/applications/RestrictionBanner';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { RejectionBanner } from '../../components/common/RejectionBanner';
import { Row } from '../../components/common/Row';
import { RecordHistoryRow } from '../../components/corrections/RecordHistoryRow';
import { IssueActivity } from '../../components/issues/IssueActivity';
import { IssueBadges } from '../../components/issues/IssueBadges';
import {
  IssueLocationCard,
  IssueMachineCard,
  IssueTaskCard,
} from '../../components/issues/IssueLinks';
import { IssueMenu } from '../../components/issues/IssueMenu';
import { IssueStatusSheet } from '../../components/issues/IssueStatusSheet';
import { MissingIssueScreen } from '../../components/issues/MissingIssueScreen';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { PhotoStrip } from '../../components/media/PhotoStrip';
import { useIsManager } from '../../context/AccountContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useNow } from '../../hooks/common/useNow';
import { useIssue } from '../../hooks/issues/useIssues';
import type { StackScreenProps } from '../../navigation/routes';
import type { IssueStatus } from '../../types/api';
import { getIssueTitle } from '../../utils/issues/issues';
import { joinDetails } from '../../utils/lists';

export function IssueDetailScreen({ route, navigation }: StackScreenProps<'IssueDetail'>) {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const nowMs = useNow();
  const isManager = useIsManager();
  const query = useIssue(route.params.issueId);
  const [statusSheet, setStatusSheet] = useState<{ status: IssueStatus; isOpen: boolean }>({
    status: 'resolved',
    isOpen: false,
  });
  const issue = query.data;
  if (!issue) return <MissingIssueScreen query={query} />;

  const openStatusSheet = (status: IssueStatus) => setStatusSheet({ status, isOpen: true });
  const isDescriptionShort = issue.description === getIssueTitle(issue);
  const resolvedActions = isManager && (
    <Button
      label={t('issues.detail.reopen')}
      icon="restore"
      variant="outline"
      flex={1}
      onPress={() => openStatusSheet('open')}
    />
  );
  const unresolvedActions = (
    <>
      {isManager && !issue.taskId && (
        <Button
          label={t('issues.task.title')}
          variant="outline"
          flex={1.2}
          onPress={() => navigation.navigate('IssueTaskForm', { issueId: issue.id })}
        />
      )}
      <Button
        label={t('issues.detail.resolve')}
        icon="check"
        flex={1}
        onPress={() => openStatusSheet('resolved')}
      />
    </>
  );

  return (
    <ScrollScreen
      title={t(issue.category === 'other' ? 'issues.issue' : `issues.categories.${issue.category}`)}
      subtitle={joinDetails(issue.reporterName, formatAge(issue.createdAt, nowMs))}
      headerAction={<IssueMenu issue={issue} onChangeStatus={openStatusSheet} />}
      query={query}
      actions={issue.status === 'resolved' ? resolvedActions : unresolvedActions}
    >
      <RejectionBanner recordId={issue.id} />
      <PhotoStrip photoKeys={issue.photoKeys} isLarge />
      <Card>
        <Row isWrapping>
          <IssueBadges issue={issue} />
        </Row>
        {issue.description ? (
          <AppText variant={isDescriptionShort ? 'cardTitle' : 'body'}>{issue.description}</AppText>
        ) : null}
      </Card>
      <RestrictionBanner areaId={issue.areaId} />
      <IssueTaskCard issue={issue} />
      <IssueMachineCard issue={issue} />
      <IssueLocationCard issue={issue} />
      <IssueActivity issue={issue} />
      <RecordHistoryRow recordId={issue.id} />
      <IssueStatusSheet
        {...statusSheet}
        issue={issue}
        onClose={() => setStatusSheet({ ...statusSheet, isOpen: false })}
      />
    </ScrollScreen>
  );
}
