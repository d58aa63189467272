export { glucoseHeic, pngOf, scanOf } from './flatPictures';
export { photoOf } from './photoOf';
export { scrambledOf } from './scrambledOf';
