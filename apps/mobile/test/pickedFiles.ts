import { File, Paths } from 'expo-file-system';

export const PDF_TEXT = '%PDF-1.7 Glucose 7.1';

/** A file in the cache, where the pickers leave theirs. */
export function cachedFile(name: string, content: string | Uint8Array) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

export function aPickedPdf(text = PDF_TEXT) {
  const { uri, size } = cachedFile(`report-${text.length}.pdf`, text);
  return {
    file: { uri, name: 'report.pdf', mime: 'application/pdf', sizeBytes: size },
    fields: { title: 'Blood test', category: 'analysis', area: 'Laboratory', docDate: '2027-06-01' },
  } as const;
}
