export { GOAL_ICONS } from './looks';
