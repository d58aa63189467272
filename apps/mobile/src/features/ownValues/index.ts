export { CriticalNotice } from './CriticalNotice';
export { OtherWaysIn } from './OtherWaysIn';
