export { Chart } from './Chart';
export { ChartTable, type TableColumn } from './ChartTable';
export { type BarsSpec, drawBars } from './drawBars';
export { drawLines } from './drawLines';
export { drawSparkline } from './drawSparkline';
export { Picture } from './Picture';
export { pictureMarkup } from './pictureMarkup';
export type { ChartLane, ChartLine, ChartPoint, ChartSpec, Mark } from './spec';
export { noonMs, spanOfDates } from './timeAxis';
