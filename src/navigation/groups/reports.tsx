import { ReportPdfScreen } from '../../screens/manager/ReportPdfScreen';
import { ReportsScreen } from '../../screens/manager/ReportsScreen';
import type { ReportFilter } from '../../utils/reports/reports';
import { Stack, type ScreenGroups } from '../stack';

export type ReportsRoutes = {
  Reports: Partial<ReportFilter> | undefined;
  ReportPdf: ReportFilter;
};

export const reportsScreens: ScreenGroups = {
  manager: (
    <>
      <Stack.Screen name="Reports" component={ReportsScreen} />
      <Stack.Screen name="ReportPdf" component={ReportPdfScreen} />
    </>
  ),
};
