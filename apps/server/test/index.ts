export { TestClient } from './support/client';
export { useDesk } from './support/desk';
export * from './support/records';
export { useOwnServer } from './support/server';
export { useTestServer } from './support/sharedServer';
