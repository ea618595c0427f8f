import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { object } from 'yup';
import type { Schemas } from '@/api/types';
import { FormFrame } from '@/components/layout/FormFrame';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { InlineError } from '@/components/ui/InlineError';
import { QueryError } from '@/components/ui/QueryError';
import { SelectField } from '@/components/ui/SelectField';
import { useCreateInvite } from '@/hooks/mutations/useInviteMutations';
import { useHouses } from '@/hooks/queries/useHouses';
import { useCoaches } from '@/hooks/queries/usePeople';
import { useDraftForm } from '@/hooks/useDraftForm';
import { emailSchema } from '@/utils/accountValidation';
import { getAdminErrorMessage } from '@/utils/admin/adminErrors';
import {
    createCoachOptions,
    createHouseOptions,
    createRoleOptions,
    isHouseRole,
    ROLE_DESCRIPTIONS,
    STAFF_ROLES,
} from '@/utils/admin/people';
import { TEXT_LIMITS } from '@/utils/limits';
import { createTextSchema } from '@/utils/validation';

export type InviteAssignment = Pick<Schemas['Invite'], 'role' | 'houseId' | 'coachId'>;

interface InviteFormProps {
    initialAssignment: InviteAssignment;
    onSent: (invite: Schemas['Invite']) => void;
}

const ROLE_OPTIONS = createRoleOptions(['member', ...STAFF_ROLES]);

const validationSchema = object({
    email: emailSchema.required('Enter their email.'),
    displayName: createTextSchema(TEXT_LIMITS.name),
});

export function InviteForm({ initialAssignment, onSent }: InviteFormProps): ReactElement {
    const houses = useHouses();
    const coaches = useCoaches();
    const createInvite = useCreateInvite();
    const form = useDraftForm(`invite.${initialAssignment.role}`, {
        initialValues: { email: '', displayName: '', ...initialAssignment },
        validationSchema,
        async onSubmit({ email, displayName, role, houseId, coachId }) {
            const invite = await createInvite.mutateAsync({
                email,
                role,
                displayName: displayName.trim() || undefined,
                houseId: isHouseRole(role) ? houseId : null,
                coachId: role === 'member' ? coachId : null,
            });
            onSent(invite);
        },
    });
    const { role, houseId, coachId } = form.values;
    const errorMessage = getAdminErrorMessage(form.submitError);

    return (
        <FormikProvider value={form}>
            <FormFrame
                title="Invite someone"
                dismissal="close"
                footer={
                    <>
                        {errorMessage && <InlineError message={errorMessage} />}
                        <Button
                            label="Send invite"
                            isLoading={form.isSubmitting}
                            onPress={() => void form.submitForm()}
                        />
                    </>
                }
            >
                <QueryError
                    query={houses.isError ? houses : coaches}
                    subject="your houses and coaches"
                />
                <FormTextField
                    name="email"
                    label="Email"
                    keyboardType="email-address"
                    autoCapitalize="none"
                    autoCorrect={false}
                    autoComplete="off"
                />
                <FormTextField
                    name="displayName"
                    label="Name (optional)"
                    hint="They can change it when they join."
                    autoCapitalize="words"
                    autoCorrect={false}
                    autoComplete="off"
                />
                <SelectField
                    label="Role"
                    options={ROLE_OPTIONS}
                    value={role}
                    hint={`${ROLE_DESCRIPTIONS[role]}.`}
                    onChange={(value) => void form.setFieldValue('role', value)}
                />
                {isHouseRole(role) && (
                    <SelectField
                        label="House"
                        options={createHouseOptions(houses.data)}
                        value={houseId}
                        onChange={(value) => void form.setFieldValue('houseId', value)}
                    />
                )}
                {role === 'member' && (
                    <SelectField
                        label="Coach"
                        options={createCoachOptions(coaches.data)}
                        value={coachId}
                        onChange={(value) => void form.setFieldValue('coachId', value)}
                    />
                )}
            </FormFrame>
        </FormikProvider>
    );
}
