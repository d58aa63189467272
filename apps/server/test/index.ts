export { TestClient } from './support/client';
export { useDesk } from './support/desk';
export * from './support/records';
export { startTestServer, useTestServer } from './support/server';
