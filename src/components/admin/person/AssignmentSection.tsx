import type { ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { Footnote } from '@/components/ui/Footnote';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { useUpdatePerson } from '@/hooks/mutations/usePersonMutations';
import { useHouses } from '@/hooks/queries/useHouses';
import { useCoaches } from '@/hooks/queries/usePeople';
import { createCoachOptions, createHouseOptions, isHouseRole } from '@/utils/admin/people';
import { MutationError } from '../MutationError';
import { SelectRow } from '../SelectRow';
import { RoleRow } from './RoleRow';

interface AssignmentSectionProps {
    person: Schemas['Person'];
}

export function AssignmentSection({ person }: AssignmentSectionProps): ReactElement {
    const houses = useHouses();
    const coaches = useCoaches();
    const update = useUpdatePerson(person.id);
    const isMember = person.role === 'member';

    function getValueText(field: 'houseId' | 'coachId', name: string | null): string {
        return update.isPending && field in update.variables ? 'Saving…' : (name ?? 'None');
    }

    return (
        <>
            <SectionCaption title="In the program" />
            <MutationError mutation={update} />
            <RowGroup>
                <RoleRow person={person} />
                {(isHouseRole(person.role) || person.houseId !== null) && (
                    <SelectRow
                        icon="home-outline"
                        title="House"
                        value={getValueText('houseId', person.houseName)}
                        isDisabled={update.isPending}
                        query={houses}
                        options={createHouseOptions(houses.data)}
                        selectedValue={person.houseId}
                        onSelect={(houseId) => update.mutate({ houseId })}
                    />
                )}
                {isMember && (
                    <SelectRow
                        icon="person-outline"
                        title="Coach"
                        value={getValueText('coachId', person.coachName)}
                        isDisabled={update.isPending}
                        query={coaches}
                        options={createCoachOptions(coaches.data)}
                        selectedValue={person.coachId}
                        onSelect={(coachId) => update.mutate({ coachId })}
                    />
                )}
            </RowGroup>
            <Footnote
                icon="information-circle-outline"
                text={
                    isMember
                        ? 'A new coach or house manager sees their whole history, except the journal. A member’s account can’t become a staff account.'
                        : 'A staff account can’t become a member’s account. Invite them with another email instead.'
                }
            />
        </>
    );
}
