export { LogMeasurementSheet } from './LogMeasurementSheet';
export { type MomentValues, momentValues, pastMomentSchema } from './moment';
export { ActionReading, ReadingBadge, ReadingLabel } from './ReadingBadge';
export { METRIC_OPTIONS, type MetricChoice } from './readingForm';
