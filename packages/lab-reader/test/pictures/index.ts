export { glucoseHeic, oversizedJpeg, pngOf, scanOf } from './flatPictures';
export { photoOf } from './photoOf';
export { FAULTS, pictureOf } from './poorPictures';
export { scrambledOf } from './scrambledOf';
