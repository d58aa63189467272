import { randomBytes, randomUUID } from 'node:crypto';

export const REVIEWER = 'reviewer@clinic.example';
export const SECOND_REVIEWER = 'second.reviewer@clinic.example';
export const STAMP = '2026-05-04T08:00:00.000Z';

export function aNote(overrides: object = {}) {
  return { id: randomUUID(), updatedAt: STAMP, body: 'Slept well', ...overrides };
}

export function aDocument(overrides: object = {}) {
  return {
    id: randomUUID(),
    updatedAt: STAMP,
    title: 'Blood test',
    category: 'analysis',
    area: 'General',
    docDate: '2026-05-04',
    fileKey: randomUUID(),
    mime: 'application/pdf',
    sizeBytes: 1,
    ...overrides,
  };
}

/** Passes for a PDF on upload, and is like no other. A reader can't open it. */
export function pdfLikeBytes(sizeBytes = 2000) {
  const bytes = randomBytes(sizeBytes);
  bytes.write('%PDF-1.7\n');
  return bytes;
}
