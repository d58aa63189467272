import { z } from 'zod';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const FILE_TOO_LARGE = 'This file is too large. The limit is 20 MB.';

export const FILE_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/heic'] as const;
export type FileMime = (typeof FILE_MIME_TYPES)[number];
export const UNSUPPORTED_FILE = 'Unsupported file. Use a PDF, JPEG, PNG or HEIC.';

export const storedFileSchema = z.object({
  fileKey: z.string(),
  mime: z.enum(FILE_MIME_TYPES),
  sizeBytes: z.int(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;
