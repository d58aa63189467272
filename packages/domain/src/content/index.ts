export * from './adopt';
export * from './kinds';
export * from './questionnaire';
export * from './template';
