import { useState, type ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { HouseSheet } from '@/components/admin/settings/HouseSheet';
import { SingleFieldForm } from '@/components/admin/SingleFieldForm';
import { StackFrame } from '@/components/layout/StackFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useCreateHouse } from '@/hooks/mutations/useHouseMutations';
import { useHouses } from '@/hooks/queries/useHouses';
import { requiredNameSchema } from '@/utils/admin/settings';
import { formatCount } from '@/utils/text';

function describeOccupants({ memberCount, staffCount }: Schemas['House']): string {
    return memberCount + staffCount === 0
        ? 'Empty'
        : `${formatCount(memberCount, 'member')} · ${formatCount(staffCount, 'staff', 'staff')}`;
}

export function HousesScreen(): ReactElement {
    const query = useHouses();
    const createHouse = useCreateHouse();
    const [isAdding, setIsAdding] = useState(false);
    const [editedHouseId, setEditedHouseId] = useState<string | null>(null);
    const houses = query.data ?? [];
    const editedHouse = houses.find(({ id }) => id === editedHouseId);

    async function addHouse(name: string): Promise<void> {
        await createHouse.mutateAsync(name);
        setIsAdding(false);
    }

    return (
        <StackFrame
            title="Houses"
            action={<IconButton icon="add" label="New house" onPress={() => setIsAdding(true)} />}
        >
            <PagedList
                query={query}
                subject="your houses"
                items={houses}
                getKey={({ id }) => id}
                renderItem={(house) => (
                    <Row
                        isProminent
                        leading={<IconCircle icon="home-outline" size={44} />}
                        title={house.name}
                        subtitle={describeOccupants(house)}
                        onPress={() => setEditedHouseId(house.id)}
                    />
                )}
                footer={
                    houses.length > 0 && (
                        <Footnote
                            icon="information-circle-outline"
                            text="A house manager sees every member in their house. Assign houses in People."
                        />
                    )
                }
                empty={
                    <EmptyState
                        icon="home"
                        title="No houses yet."
                        message="A house groups the members who live there with their house manager."
                        action={{ label: 'Add a house', onPress: () => setIsAdding(true) }}
                    />
                }
            />
            <Sheet isVisible={isAdding} title="New house" onClose={() => setIsAdding(false)}>
                <SingleFieldForm
                    autoFocus
                    draftKey="house.new"
                    label="House name"
                    initialText=""
                    schema={requiredNameSchema}
                    submitLabel="Add house"
                    onSubmit={addHouse}
                />
            </Sheet>
            {editedHouse && (
                <HouseSheet house={editedHouse} onClose={() => setEditedHouseId(null)} />
            )}
        </StackFrame>
    );
}
