import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IssueRead } from '../../types/api';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { PhotoStrip } from '../media/PhotoStrip';

/** The photos of the issue that a task was made from. */
export function LinkedIssueCard({ issue }: { issue: IssueRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <SectionHeader
        title={t('taskDetail.linkedIssue')}
        action={{
          label: t('taskDetail.openIssue'),
          onPress: () => navigation.navigate('IssueDetail', { issueId: issue.id }),
        }}
      />
      <PhotoStrip photoKeys={issue.photoKeys} />
    </Card>
  );
}
