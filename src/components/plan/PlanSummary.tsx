import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { usePlan } from '@/hooks/queries/usePlan';
import { PlanSectionCard } from './PlanSectionCard';

/** The parts of the member's plan that help in a hard moment. */
export function PlanSummary(): ReactElement {
    const navigation = useNavigation();
    const sections = usePlan().sections.filter(
        ({ name, text }) => name !== 'triggers' && text !== '',
    );
    const openPlan = (): void => navigation.navigate('Plan');

    if (sections.length === 0) {
        return (
            <RowGroup>
                <Row
                    leading={<IconCircle icon="map-outline" tone="success" />}
                    title="Your recovery plan"
                    subtitle="A place for what helps, and who to reach."
                    onPress={openPlan}
                />
            </RowGroup>
        );
    }
    return (
        <>
            <SectionCaption
                title="From your plan"
                action={{ label: 'Open plan', onPress: openPlan }}
            />
            {sections.map((section) => (
                <PlanSectionCard key={section.name} section={section} />
            ))}
        </>
    );
}
