export * from './analyte';
export * from './flag';
export * from './labResult';
