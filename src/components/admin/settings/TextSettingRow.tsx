import type { ReactElement } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { useUpdateOrganization } from '@/hooks/mutations/useUpdateOrganization';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { phoneSchema, requiredNameSchema } from '@/utils/admin/settings';
import { SheetRow } from '../SheetRow';
import { SingleFieldForm } from '../SingleFieldForm';

const requiredPhoneSchema = phoneSchema.required('Enter a number.');

const FIELDS = {
    name: { label: 'Program name', schema: requiredNameSchema, keyboardType: 'default' },
    crisisPhone: { label: 'Phone number', schema: requiredPhoneSchema, keyboardType: 'phone-pad' },
    emergencyPhone: {
        label: 'Phone number',
        schema: requiredPhoneSchema,
        keyboardType: 'phone-pad',
    },
    programPhone: { label: 'Phone number', schema: phoneSchema, keyboardType: 'phone-pad' },
} as const;

interface TextSettingRowProps {
    setting: keyof typeof FIELDS;
    icon: IconName;
    title: string;
    hint: string;
}

export function TextSettingRow({ setting, icon, title, hint }: TextSettingRowProps): ReactElement {
    const value = useCurrentUser().organization[setting];
    const update = useUpdateOrganization();
    return (
        <SheetRow icon={icon} title={title} value={value ?? 'Not set'}>
            {(closeSheet) => (
                <SingleFieldForm
                    {...FIELDS[setting]}
                    autoFocus
                    draftKey={`organization.${setting}`}
                    hint={hint}
                    initialText={value ?? ''}
                    onSubmit={async (text) => {
                        await update.mutateAsync({ [setting]: text || null });
                        closeSheet();
                    }}
                />
            )}
        </SheetRow>
    );
}
