export { TestClient, type Reply } from './support/client';
export * from './support/records';
export { startTestServer, TestServer, useTestServer } from './support/server';
