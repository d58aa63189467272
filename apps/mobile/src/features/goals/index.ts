export { GOAL_ICONS } from './looks';
export { closeGoal } from './closeGoal';
