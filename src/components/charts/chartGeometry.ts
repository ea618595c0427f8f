export interface ChartSeries {
    label: string;
    color: 'accent' | 'warning' | 'success' | 'notice';
    /** The values at the bottom and the top of the plot. */
    domain: [number, number];
    /** One value for each position on the x axis. Null leaves a gap in the line. */
    values: (number | null)[];
    isDashed?: boolean;
}

export interface ChartTick {
    index: number;
    label: string;
}

export const CHART_HEIGHT = 160;
export const PLOT_PADDING = { top: 8, right: 26, bottom: 28, left: 30 };

function getPlotWidth(chartWidth: number): number {
    return chartWidth - PLOT_PADDING.left - PLOT_PADDING.right;
}

export function getPointX(index: number, pointCount: number, chartWidth: number): number {
    return PLOT_PADDING.left + (getPlotWidth(chartWidth) * index) / Math.max(pointCount - 1, 1);
}

/** The index of the point nearest to `x`, which can be outside the plot. */
export function getNearestIndex(x: number, pointCount: number, chartWidth: number): number {
    const fraction = (x - PLOT_PADDING.left) / getPlotWidth(chartWidth);
    return Math.round(Math.min(Math.max(fraction, 0), 1) * (pointCount - 1));
}
