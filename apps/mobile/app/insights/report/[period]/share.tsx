import { periodId } from '@journal/core/insights';
import type { ReactNode } from 'react';

import LinkedReport from '@/screens/insights/LinkedReport';
import ReportShareScreen from '@/screens/insights/ReportShareScreen';

export default function ReportShareRoute(): ReactNode {
  return (
    <LinkedReport render={(report) => <ReportShareScreen key={periodId(report.period)} report={report} />} />
  );
}
