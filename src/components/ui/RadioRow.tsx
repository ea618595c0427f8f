import type { ReactElement } from 'react';
import { iconSizes } from '@/theme';
import { Icon } from './Icon';
import { RowFrame } from './RowFrame';
import { RowText } from './RowText';
import { useSelectionHandler } from './useSelectionHandler';

interface RadioRowProps {
    title: string;
    subtitle?: string;
    isSelected: boolean;
    onSelect: () => void;
    isDisabled?: boolean;
}

export function RadioRow({
    title,
    subtitle,
    isSelected,
    onSelect,
    isDisabled,
}: RadioRowProps): ReactElement {
    const selectRow = useSelectionHandler<void>(onSelect);
    return (
        <RowFrame
            role="radio"
            label={title}
            accessibilityHint={subtitle}
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => selectRow()}
        >
            <RowText title={title} subtitle={subtitle} />
            <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={iconSizes.lg}
                color={isSelected ? 'accent' : 'tertiary'}
            />
        </RowFrame>
    );
}
