export { ActionSheet } from './actions/ActionSheet';
export { AmountSheet } from './actions/AmountSheet';
export { decide, takeAsNeeded } from './actions/decide';
export { StatusBadge } from './actions/StatusBadge';
export { HandoverChoice } from './HandoverChoice';
export { ASK_ABOUT_GAPS, handoverText, momentText } from './handoverText';
export { ItemRow } from './ItemRow';
export { doneText, ITEM_TYPE_ICONS, LATE_ADVICE, streakText, supplyText } from './looks';
export { PlanLinks } from './PlanLinks';
