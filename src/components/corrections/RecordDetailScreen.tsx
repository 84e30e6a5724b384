import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { canChangeRecord, isCorrection, type UserRecord } from '../../utils/corrections';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { RejectionBanner } from '../common/RejectionBanner';
import { ScrollScreen, type ScrollScreenProps } from '../layout/ScrollScreen';
import { DeleteRecordSheet } from './DeleteRecordSheet';
import { RecordHistoryRow } from './RecordHistoryRow';

interface RecordDetailScreenProps extends Omit<ScrollScreenProps, 'actions'> {
  record: UserRecord;
  deletionTexts: { title: string; message: string; confirmation: string };
  onEdit: () => void;
  onDelete: (reason: string | undefined) => Promise<void>;
}

/** A logged record with its history, and with Edit and Delete where the user may change it. */
export function RecordDetailScreen({
  record,
  deletionTexts,
  onEdit,
  onDelete,
  children,
  ...screenProps
}: RecordDetailScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const showToast = useToast();
  const showError = useErrorToast();
  const [isDeleting, setIsDeleting] = useState(false);
  const isChangeable = canChangeRecord(user, record);
  const isReasonRequired = isCorrection(user, record);

  async function deleteRecord(reason: string | undefined): Promise<void> {
    await onDelete(reason);
    navigation.goBack();
    showToast({ message: deletionTexts.confirmation });
  }

  return (
    <ScrollScreen
      {...screenProps}
      actions={
        isChangeable && (
          <>
            <Button
              label={t('common.delete')}
              variant="danger"
              flex={1}
              onPress={() => setIsDeleting(true)}
            />
            <Button
              label={t(isReasonRequired ? 'corrections.correct' : 'common.edit')}
              icon="pencil-outline"
              flex={1.7}
              onPress={onEdit}
            />
          </>
        )
      }
    >
      <RejectionBanner recordId={record.id} />
      {!isChangeable && (
        <Banner
          tone="neutral"
          icon="lock-outline"
          title={t('corrections.lockedTitle')}
          message={t('corrections.lockedMessage')}
        />
      )}
      {children}
      <RecordHistoryRow recordId={record.id} />
      <DeleteRecordSheet
        isOpen={isDeleting}
        title={deletionTexts.title}
        message={deletionTexts.message}
        isReasonRequired={isReasonRequired}
        onDelete={(reason) => deleteRecord(reason).catch(showError)}
        onClose={() => setIsDeleting(false)}
      />
    </ScrollScreen>
  );
}
