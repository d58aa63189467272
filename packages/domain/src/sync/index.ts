export * from './clock';
export * from './decideWrite';
export * from './edit';
export { supersedes } from './lineage';
export * from './merge';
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
