export * from './clock';
export * from './decideWrite';
export * from './edit';
export * from './merge';
export { withLostFields } from './mergeFields';
export * from './parseChange';
export { keepUnknownFields } from './unknownFields';
export {
  compareVersions,
  isSameContent,
  isSameValue,
  isTombstone,
  restamped,
  type Version,
  type Write,
} from './version';
