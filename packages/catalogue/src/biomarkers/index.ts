export { analyteOf, trendKeyOf } from './analyte';
export { allowedUnits, isPlausible, scaleOf, standardValue } from './convert';
export { CONVERSION_SLACK, criticalSide } from './critical';
export { CATALOGUE, entryByCode, entryById, type BiomarkerId, type CatalogueEntry } from './entries';
export type { Specimen } from './entry';
export { isBiomarkerName, matchBiomarker, unitsForName, type BiomarkerMatch } from './match';
export { namesNear } from './names/misreadWords';
export { searchCatalogue } from './search';
export { specimenOf } from './specimen';
