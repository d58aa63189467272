export * from './analyte';
export * from './flag';
export * from './labels';
export * from './labResult';
export * from './request';
export * from './review';
export * from './reviewChange';
export * from './status';
