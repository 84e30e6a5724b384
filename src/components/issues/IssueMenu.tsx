import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser, useIsManager } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useIssueActions } from '../../hooks/issues/useIssueActions';
import type { IssueRead, IssueStatus } from '../../types/api';
import { canChangeRecord } from '../../utils/corrections';
import { getIssueTitle, STATUS_APPEARANCES } from '../../utils/issues/issues';
import { ActionSheet } from '../common/ActionSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';

interface IssueMenuProps {
  issue: IssueRead;
  onChangeStatus: (status: IssueStatus) => void;
}

/** The header action: a menu for managers, and Edit for the crew member who reported the issue. */
export function IssueMenu({ issue, onChangeStatus }: IssueMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const user = useCurrentUser();
  const isManager = useIsManager();
  const { deleteIssue } = useIssueActions();
  const [openSheet, setOpenSheet] = useState<'menu' | 'deletion' | null>(null);
  const editAction = {
    label: t('common.edit'),
    onPress: () => navigation.navigate('IssueForm', { issueId: issue.id }),
  };

  if (!canChangeRecord(user, { ...issue, userId: issue.reporterId })) return null;
  if (!isManager) return <IconButton {...editAction} icon="pencil-outline" variant="tinted" />;

  async function confirmDeletion(): Promise<void> {
    await deleteIssue(issue);
    navigation.goBack();
    showToast({ message: t('issues.detail.deleted') });
  }

  const offeredStatus = issue.status === 'inProgress' ? 'open' : 'inProgress';
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={getIssueTitle(issue)}
        actions={[
          { ...editAction, icon: 'pencil-outline' },
          {
            ...STATUS_APPEARANCES[offeredStatus],
            label: t(`issues.statusChange.${offeredStatus}.confirm`),
            onPress: () => onChangeStatus(offeredStatus),
          },
          {
            icon: 'trash-can-outline',
            tone: 'danger',
            label: t('common.delete'),
            onPress: () => setOpenSheet('deletion'),
          },
        ]}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        isOpen={openSheet === 'deletion'}
        title={t('issues.detail.deleteTitle')}
        message={t('issues.detail.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => confirmDeletion().catch(showError)}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
