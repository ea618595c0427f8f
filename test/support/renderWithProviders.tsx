import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { ServicesProvider } from '@/services/ServicesContext';
import type { Services } from '@/services/types/services';
import { createFakeServices } from '../../dev/fakes/createFakeServices';

/** Renders a component that needs device services or overlays, but no session or navigator. */
export function renderWithProviders(
    element: ReactElement,
    services: Services = createFakeServices(),
): RenderResult {
    function Providers({ children }: { children: ReactNode }): ReactElement {
        return (
            <ServicesProvider services={services}>
                <OverlayProvider>{children}</OverlayProvider>
            </ServicesProvider>
        );
    }
    return render(element, { wrapper: Providers });
}
