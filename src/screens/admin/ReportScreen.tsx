import { useState, type ReactElement } from 'react';
import { MutationError } from '@/components/admin/MutationError';
import { DEFAULT_WEEK_COUNT, ReportRangePicker } from '@/components/admin/report/ReportRangePicker';
import { ReportView, type HouseSelection } from '@/components/admin/report/ReportView';
import { StackFrame } from '@/components/layout/StackFrame';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useToast } from '@/components/ui/useToast';
import { useExportReport } from '@/hooks/mutations/useExportReport';
import { useReport } from '@/hooks/queries/useReport';
import { useToday } from '@/hooks/useToday';
import { getRecentWeeksRange } from '@/utils/admin/reportRanges';

export function ReportScreen(): ReactElement {
    const showToast = useToast();
    const [range, setRange] = useState(getRecentWeeksRange(useToday(), DEFAULT_WEEK_COUNT));
    const [selectedHouseId, setSelectedHouseId] = useState<HouseSelection>();
    const report = useReport(range);
    const exportReport = useExportReport();

    function shareReport(): void {
        // The button stays in view when the inline error has scrolled out of it.
        exportReport.mutate(range, { onError: () => showToast('We couldn’t export the report') });
    }

    return (
        <StackFrame
            title="Report"
            action={
                <IconButton
                    icon="share-outline"
                    label="Export as CSV"
                    isDisabled={exportReport.isPending}
                    onPress={shareReport}
                />
            }
        >
            <ScrollContent onRefresh={report.refetch}>
                <MutationError mutation={exportReport} />
                <ReportRangePicker range={range} onChange={setRange} />
                <QueryContent
                    query={report}
                    isFullScreen
                    subject="the report"
                    skeleton={<SkeletonCards count={4} />}
                >
                    {(data) => (
                        <ReportView
                            report={data}
                            selectedHouseId={selectedHouseId}
                            onSelectHouse={setSelectedHouseId}
                        />
                    )}
                </QueryContent>
            </ScrollContent>
        </StackFrame>
    );
}
