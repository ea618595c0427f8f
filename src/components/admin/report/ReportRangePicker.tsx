import { useState, type ReactElement } from 'react';
import { DateField } from '@/components/ui/DateField';
import { SegmentedPills } from '@/components/ui/SegmentedPills';
import { useToday } from '@/hooks/useToday';
import { getRecentWeeksRange, moveRangeEnd, type ReportRange } from '@/utils/admin/reportRanges';

interface ReportRangePickerProps {
    /** Initially the last `DEFAULT_WEEK_COUNT` weeks. */
    range: ReportRange;
    onChange: (range: ReportRange) => void;
}

export const DEFAULT_WEEK_COUNT = 12;

type Preset = number | 'custom';

const PRESETS: { value: Preset; label: string }[] = [
    { value: 4, label: '4 weeks' },
    { value: DEFAULT_WEEK_COUNT, label: `${DEFAULT_WEEK_COUNT} weeks` },
    { value: 52, label: 'Year' },
    { value: 'custom', label: 'Dates' },
];

export function ReportRangePicker({ range, onChange }: ReportRangePickerProps): ReactElement {
    const today = useToday();
    const [preset, setPreset] = useState<Preset>(DEFAULT_WEEK_COUNT);

    function selectPreset(value: Preset): void {
        setPreset(value);
        if (value !== 'custom') {
            onChange(getRecentWeeksRange(today, value));
        }
    }

    return (
        <>
            <SegmentedPills
                label="Date range"
                options={PRESETS}
                value={preset}
                onChange={selectPreset}
            />
            {preset === 'custom' && (
                <>
                    <DateField
                        label="From"
                        value={range.from}
                        defaultValue={today}
                        maximumDate={today}
                        onChange={(date) => onChange(moveRangeEnd(range, 'from', date))}
                    />
                    <DateField
                        label="To"
                        hint="A report covers up to a year."
                        value={range.to}
                        defaultValue={today}
                        maximumDate={today}
                        onChange={(date) => onChange(moveRangeEnd(range, 'to', date))}
                    />
                </>
            )}
        </>
    );
}
