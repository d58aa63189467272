export { suggestDrugs } from './suggestDrugs';
