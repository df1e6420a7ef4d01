export * from './BarChart';
export * from './LineChart';
export type { ChartSeries } from './types';
