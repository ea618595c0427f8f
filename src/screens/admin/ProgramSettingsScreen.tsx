import type { ReactElement } from 'react';
import { CheckInSettings } from '@/components/admin/settings/CheckInSettings';
import { TextSettingRow } from '@/components/admin/settings/TextSettingRow';
import { TimezoneRow } from '@/components/admin/settings/TimezoneRow';
import { StackFrame } from '@/components/layout/StackFrame';
import { Footnote } from '@/components/ui/Footnote';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionCaption } from '@/components/ui/SectionCaption';

export function ProgramSettingsScreen(): ReactElement {
    return (
        <StackFrame title="Program settings">
            <ScrollContent>
                <SectionCaption title="Program" />
                <RowGroup>
                    <TextSettingRow
                        setting="name"
                        icon="business-outline"
                        title="Name"
                        hint="Shown in the app, but never in emails or on a lock screen."
                    />
                    <TimezoneRow />
                </RowGroup>
                <SectionCaption title="Check-ins" />
                <CheckInSettings />
                <SectionCaption title="Help numbers" />
                <RowGroup>
                    <TextSettingRow
                        setting="crisisPhone"
                        icon="help-buoy-outline"
                        title="Crisis line"
                        hint="A line that answers day and night. In the US it is 988."
                    />
                    <TextSettingRow
                        setting="emergencyPhone"
                        icon="medkit-outline"
                        title="Emergency"
                        hint="In the US it is 911."
                    />
                    <TextSettingRow
                        setting="programPhone"
                        icon="call-outline"
                        title="Program phone"
                        hint="Leave it empty if you have none."
                    />
                </RowGroup>
                <Footnote
                    icon="information-circle-outline"
                    text="Members call these from “Get help now”. Check each number after you change it."
                />
            </ScrollContent>
        </StackFrame>
    );
}
