export { canonicalUnit, isUnit, measuresOf } from './parse';
export { commonUnitSpellings, repairUnit } from './repair';
