export { canonicalUnit, isUnit, measuresOf } from './parse';
export { repairUnit } from './repair';
