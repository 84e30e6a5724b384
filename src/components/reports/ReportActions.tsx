import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useFileSharing, useReportDownload } from '../../hooks/reports/useReportFile';
import type { ReportFormat } from '../../types/api';
import type { ReportFilter } from '../../utils/reports/reports';
import { Button } from '../common/Button';

interface ReportActionsProps {
  filter: ReportFilter;
  format: ReportFormat;
  isDisabled: boolean;
}

export function ReportActions({ filter, format, isDisabled }: ReportActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const download = useReportDownload(format);
  const shareFile = useFileSharing();
  const showError = useErrorToast();
  return (
    <>
      {format === 'pdf' && !download.isPending && (
        <Button
          label={t('reports.preview')}
          variant="outline"
          flex={2}
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('ReportPdf', filter)}
        />
      )}
      <Button
        label={t(download.isPending ? 'reports.preparingTitle' : 'common.share')}
        icon="export-variant"
        flex={3}
        isDisabled={isDisabled}
        isBusy={download.isPending}
        onPress={() => download.mutate(filter, { onSuccess: shareFile, onError: showError })}
      />
    </>
  );
}
