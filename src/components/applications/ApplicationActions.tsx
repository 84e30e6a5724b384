import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../context/AccountContext';
import { useIsRecordLocked } from '../../hooks/applications/useIsRecordLocked';
import type { ApplicationRecordRead } from '../../types/api';
import { canChangeRecord } from '../../utils/corrections';
import { Button } from '../common/Button';

interface ApplicationActionsProps {
  record: ApplicationRecordRead;
  /** The server stored none of the tank's records, so they are corrected together. */
  isTankRejected: boolean;
}

/** The buttons of a record's ActionBar. */
export function ApplicationActions({ record, isTankRejected }: ApplicationActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const editLabel = t(useIsRecordLocked(record) ? 'applications.detail.amend' : 'common.edit');
  const { id: recordId, tankMixId, voided } = record;

  if (isTankRejected) {
    return (
      <Button
        label={editLabel}
        icon="pencil-outline"
        flex={1}
        onPress={() => navigation.navigate('ApplicationForm', { rejectedTankMixId: tankMixId })}
      />
    );
  }
  return (
    <>
      {!voided && (
        <Button
          label={t('applications.detail.repeat')}
          icon="repeat"
          variant="outline"
          flex={1}
          onPress={() => navigation.navigate('ApplicationForm', { repeatedTankMixId: tankMixId })}
        />
      )}
      <Button
        label={voided ? t('applications.detail.restore') : editLabel}
        icon={voided ? 'restore' : 'pencil-outline'}
        flex={1}
        isDisabled={!canChangeRecord(user, record)}
        onPress={() => navigation.navigate('ApplicationEdit', { recordId })}
      />
    </>
  );
}
