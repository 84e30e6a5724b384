import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { LocalFile } from '../../adapters/files';
import { useAdapters } from '../../context/AdaptersContext';
import { useApi } from '../../context/SessionContext';
import { downloadReport } from '../../services/reports';
import type { ReportFormat } from '../../types/api';
import type { ReportFilter } from '../../utils/reports/reports';
import { useErrorToast } from '../common/useErrorToast';

const MIME_TYPES: Record<ReportFormat, string> = { pdf: 'application/pdf', csv: 'text/csv' };

/** Downloads a report and saves it in the cache directory. */
export function useReportDownload(
  format: ReportFormat,
): UseMutationResult<LocalFile, Error, ReportFilter> {
  const api = useApi();
  const { files } = useAdapters();
  return useMutation({
    async mutationFn(filter) {
      const content = await downloadReport(api, filter, format);
      const name = `${filter.type}-${filter.from}-${filter.to}.${format}`;
      return files.saveTemporaryFile({ name, mimeType: MIME_TYPES[format] }, content);
    },
  });
}

/** Returns a function that opens a file in the share sheet. */
export function useFileSharing(): (file: LocalFile) => void {
  const { sharing } = useAdapters();
  const showError = useErrorToast();
  return (file) => void sharing.shareFile(file).catch(showError);
}
