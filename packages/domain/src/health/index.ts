export * from './advice';
export * from './concerns';
export * from './reports';
export * from './scores';
export * from './submit';
