export { TestClient, type Reply } from './support/client';
export * from './support/records';
export { REVIEWER, SECOND_REVIEWER, startTestServer, TestServer, useTestServer } from './support/server';
