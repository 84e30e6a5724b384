import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { PdfPreview } from '../../components/reports/PdfPreview';
import { ReportProgress } from '../../components/reports/ReportProgress';
import { UnsentWritesBanner } from '../../components/reports/UnsentWritesBanner';
import { useFormat } from '../../hooks/common/useFormat';
import { useFileSharing, useReportDownload } from '../../hooks/reports/useReportFile';
import { useReportReadiness } from '../../hooks/reports/useReportReadiness';
import { useUnsentWrites } from '../../hooks/sync/useUnsentWrites';
import { describeError } from '../../i18n/errorMessages';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { REPORT_ICONS } from '../../utils/reports/reports';

export function ReportPdfScreen({ route }: StackScreenProps<'ReportPdf'>) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const filter = route.params;
  const readiness = useReportReadiness(filter);
  const { mutate: downloadPdf, data: file, error } = useReportDownload('pdf');
  const shareFile = useFileSharing();
  const hasPendingWrites = useUnsentWrites().pendingCount > 0;
  const isEmptyJobBoard =
    filter.type === 'jobBoard' && readiness.status === 'ready' && readiness.data.rowCount === 0;

  // hasPendingWrites repeats the download once the server has received this phone's writes.
  useEffect(() => downloadPdf(filter), [downloadPdf, filter, hasPendingWrites]);

  function renderContent(): ReactElement {
    if (error) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('reports.failedTitle')}
          message={describeError(error)}
          action={{ label: t('common.retry'), onPress: () => downloadPdf(filter) }}
        />
      );
    }
    if (!file) return <ReportProgress />;
    if (!isEmptyJobBoard) return <PdfPreview uri={file.uri} />;
    return (
      <EmptyState
        icon={REPORT_ICONS.jobBoard}
        title={t('reports.emptyPdfTitle')}
        message={t('reports.emptyJobBoard')}
      />
    );
  }

  return (
    <Screen
      title={t(`reports.types.${filter.type}`)}
      subtitle={formatDateRange(filter.from, filter.to)}
      actions={
        file &&
        !isEmptyJobBoard && (
          <Button
            label={t('common.share')}
            icon="export-variant"
            flex={1}
            onPress={() => shareFile(file)}
          />
        )
      }
    >
      {hasPendingWrites && (
        <View style={styles.banner}>
          <UnsentWritesBanner />
        </View>
      )}
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.margin, paddingVertical: spacing.gap },
});
