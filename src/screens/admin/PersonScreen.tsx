import type { ReactElement } from 'react';
import { hasErrorCode } from '@/api/errors';
import { PersonDetail } from '@/components/admin/person/PersonDetail';
import { StackFrame } from '@/components/layout/StackFrame';
import { PersonHeaderSkeleton } from '@/components/memberDetail/PersonHeaderSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { usePerson } from '@/hooks/queries/usePeople';
import type { StackScreenProps } from '@/navigation/types';

export function PersonScreen({ route, navigation }: StackScreenProps<'Person'>): ReactElement {
    const person = usePerson(route.params.userId);
    return (
        <StackFrame title="Person">
            <ScrollContent onRefresh={person.refetch}>
                {hasErrorCode(person.error, 'not_found') ? (
                    <EmptyState
                        icon="person-remove"
                        title="This account was deleted."
                        action={{ label: 'Back to People', onPress: () => navigation.goBack() }}
                    />
                ) : (
                    <QueryContent
                        query={person}
                        isFullScreen
                        subject="this person"
                        skeleton={
                            <>
                                <PersonHeaderSkeleton />
                                <SkeletonRows count={3} hasAvatar={false} />
                            </>
                        }
                    >
                        {(data) => <PersonDetail person={data} />}
                    </QueryContent>
                )}
            </ScrollContent>
        </StackFrame>
    );
}
