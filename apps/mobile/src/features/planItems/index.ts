export { ActionSheet } from './actions/ActionSheet';
export { decide, takeAsNeeded } from './actions/decide';
export { StatusBadge } from './actions/StatusBadge';
export { TimesField } from './editor/TimesField';
export { WEEKDAY_OPTIONS } from './editor/WhenFields';
export { ItemRow } from './ItemRow';
export { doneText, ITEM_TYPE_ICONS, streakText, supplyText } from './looks';
export { PlanLinks } from './PlanLinks';
