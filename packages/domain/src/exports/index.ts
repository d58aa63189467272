export * from './fhir';
export * from './table';
