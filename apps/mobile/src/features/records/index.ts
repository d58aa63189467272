export { GoalDocuments } from './GoalDocuments';
