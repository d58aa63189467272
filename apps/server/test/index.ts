export { TestClient } from './support/client';
export * from './support/records';
export { startTestServer, useTestServer } from './support/server';
