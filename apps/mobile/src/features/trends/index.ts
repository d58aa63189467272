export { GoalTrend } from './GoalTrend';
export { MeasurementChart, SeriesChart } from './measurements/MeasurementChart';
export { measurementSpec } from './measurements/measurementSpec';
export {
  type PrintContext,
  printedMedicines,
  printedPage,
  printedTable,
  withNote,
} from './share/printedPage';
