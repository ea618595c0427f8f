import type { ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { ChipRow } from '@/components/ui/ChipRow';
import { FilterChip } from '@/components/ui/FilterChip';
import { Footnote } from '@/components/ui/Footnote';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { formatAverage, formatRate } from '@/utils/admin/reportText';
import { formatShortDate } from '@/utils/dateFormat';
import { formatCount } from '@/utils/text';
import { ReportSectionView } from './ReportSectionView';

/** Undefined for the whole program, and null for the members without a house. */
export type HouseSelection = string | null | undefined;

interface ReportViewProps {
    report: Schemas['Report'];
    selectedHouseId: HouseSelection;
    onSelectHouse: (houseId: HouseSelection) => void;
}

const NO_HOUSE_NAME = 'No house';

export function ReportView({
    report,
    selectedHouseId,
    onSelectHouse,
}: ReportViewProps): ReactElement {
    const today = useToday();
    const { program, houses } = report;
    const selectedHouse = houses.find(({ houseId }) => houseId === selectedHouseId);
    return (
        <>
            {houses.length > 0 && (
                <ChipRow>
                    <FilterChip
                        label="Whole program"
                        isSelected={!selectedHouse}
                        onPress={() => onSelectHouse(undefined)}
                    />
                    {houses.map((house) => (
                        <FilterChip
                            key={String(house.houseId)}
                            label={house.houseName ?? NO_HOUSE_NAME}
                            isSelected={house === selectedHouse}
                            onPress={() => onSelectHouse(house.houseId)}
                        />
                    ))}
                </ChipRow>
            )}
            <SectionCaption
                title={`${formatShortDate(program.from, today)} – ${formatShortDate(program.to, today)}`}
            />
            <ReportSectionView section={selectedHouse?.section ?? program} />
            {!selectedHouse && houses.length > 0 && program.activeMemberCount > 0 && (
                <>
                    <SectionCaption title="Check-in rate by house" />
                    <RowGroup>
                        {houses.map(({ houseId, houseName, section }) => (
                            <Row
                                key={String(houseId)}
                                title={houseName ?? NO_HOUSE_NAME}
                                subtitle={`${formatCount(section.activeMemberCount, 'member')}\nMood ${formatAverage(section.averageMood)} · Cravings ${formatAverage(section.averageCraving)}`}
                                trailing={
                                    <Text variant="cardTitle">
                                        {formatRate(section.checkInRate)}
                                    </Text>
                                }
                            />
                        ))}
                    </RowGroup>
                </>
            )}
            {program.activeMemberCount > 0 && (
                <Footnote
                    icon="information-circle-outline"
                    text="The check-in rate counts whole days, so it leaves out today and the day someone joined. Members count toward the house they are in now."
                />
            )}
        </>
    );
}
