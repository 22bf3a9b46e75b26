import { usageReport, usageReportText } from '@core/analytics/report';
import { readUsageCounts } from '../server/usageCounts';

export function reportCommand({ data, json }: { data: string; json?: boolean }): void {
  const report = usageReport(readUsageCounts(data));
  console.log(json ? JSON.stringify(report, null, 2) : usageReportText(report));
}
