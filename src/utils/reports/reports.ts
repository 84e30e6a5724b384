import type { IconName } from '../../components/common/Icon';
import type { ReportFormat, ReportReadiness, ReportType } from '../../types/api';
import type { QueryParams } from '../../types/apiRoutes';

export type ReportFilter = QueryParams<'GET /reports/readiness'>;

export const REPORT_ICONS: Record<ReportType, IconName> = {
  sprayRegister: 'spray',
  hours: 'clock-outline',
  machineUsage: 'tractor-variant',
  measurements: 'ruler',
  issues: 'map-marker-alert-outline',
  jobBoard: 'bulletin-board',
};

/** Only a PDF has a row limit. */
export function exceedsRowLimit(readiness: ReportReadiness, format: ReportFormat): boolean {
  return format === 'pdf' && readiness.rowCount > readiness.maxPdfRowCount;
}
