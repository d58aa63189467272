export * from './decideWrite';
export * from './parseChange';
export { compareVersions, isTombstone, nextStamp, type Version } from './version';
