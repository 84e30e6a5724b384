import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../context/AdaptersContext';
import { logError } from '../../utils/logError';
import { EmptyState } from '../common/EmptyState';

export function PdfPreview({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const { PdfView } = useAdapters();
  const [hasFailed, setHasFailed] = useState(false);

  function handleError(error: unknown): void {
    logError(error);
    setHasFailed(true);
  }

  if (!hasFailed) return <PdfView uri={uri} onError={handleError} />;
  return (
    <EmptyState
      icon="eye-off-outline"
      tone="neutral"
      title={t('reports.previewFailedTitle')}
      message={t('reports.previewFailedMessage')}
    />
  );
}
