export * from './advice';
export * from './concerns';
export * from './scores';
export * from './submit';
