import { useTranslation } from 'react-i18next';

import { useUnsentWrite } from '../../hooks/sync/useQueuedWrites';
import { Banner } from '../common/Banner';
import { RejectionBanner } from '../common/RejectionBanner';

interface AmendmentNoticeProps {
  recordId: string;
  isVoiding: boolean;
  isRestoring: boolean;
}

/** Explains why saving the form creates an amendment. */
export function AmendmentNotice({ recordId, isVoiding, isRestoring }: AmendmentNoticeProps) {
  const { t } = useTranslation();
  const isLate = useUnsentWrite(recordId)?.rejection?.code === 'record_locked';

  function getCause(): 'void' | 'restore' | 'late' | 'locked' {
    if (isVoiding) return 'void';
    if (isRestoring) return 'restore';
    return isLate ? 'late' : 'locked';
  }

  const cause = getCause();
  return (
    <>
      {!isLate && <RejectionBanner recordId={recordId} />}
      <Banner
        tone="info"
        icon="lock-outline"
        title={t(`applications.edit.${cause}Title`)}
        message={t(`applications.edit.${cause}Message`)}
      />
    </>
  );
}
