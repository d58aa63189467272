export { GoalNotes } from './GoalNotes';
