import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueuedWrites } from '../../hooks/sync/useQueuedWrites';
import { isUnsent } from '../../sync/writes';
import type { IssueRead } from '../../types/api';
import { IconButton } from '../common/IconButton';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { ScrollScreen } from '../layout/ScrollScreen';
import { IssueRow } from './IssueRow';
import { ReportIssueButton } from './ReportIssueButton';

/** Shows children instead of the map, with everything that works without it. */
export function UnavailableMapScreen({
  issues,
  children,
}: PropsWithChildren<{ issues: IssueRead[] }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsentIds = useQueuedWrites()
    .filter(isUnsent)
    .map(({ recordId }) => recordId);
  const unsentIssues = issues.filter(({ id }) => unsentIds.includes(id));
  return (
    <ScrollScreen
      title={t('tabs.map')}
      headerAction={
        <IconButton
          icon="format-list-bulleted"
          variant="tinted"
          label={t('map.showList')}
          onPress={() => navigation.navigate('IssueList')}
        />
      }
      actions={<ReportIssueButton flex={1} />}
    >
      {children}
      {unsentIssues.length > 0 && (
        <>
          <SectionHeader title={t('map.unsent')} />
          <RowGroup>
            {unsentIssues.map((issue) => (
              <IssueRow key={issue.id} issue={issue} />
            ))}
          </RowGroup>
        </>
      )}
    </ScrollScreen>
  );
}
