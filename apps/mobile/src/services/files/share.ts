import { paperPoints } from '@steadwell/domain/text';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { SHARED_FOLDER } from './deviceFolders';

const MARGIN_POINTS = 40;

/** The receiving app shows the file's name, and may read it late, so it stays until the next share. */
export async function share(
  name: string,
  mime: string,
  fill: (file: File) => void | Promise<void>,
): Promise<void> {
  const folder = new Directory(Paths.cache, SHARED_FOLDER);
  if (folder.exists) folder.delete();
  folder.create({ intermediates: true });
  const file = new File(folder, name);
  await fill(file);
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
}

export function shareFile({ name, mime, uri }: { name: string; mime: string; uri: string }): Promise<void> {
  return share(name, mime, (file) => new File(uri).copy(file));
}

export function shareText({ name, mime, text }: { name: string; mime: string; text: string }): Promise<void> {
  return share(name, mime, (file) => file.write(text));
}

export async function sharePdf({ name, html }: { name: string; html: string }): Promise<void> {
  // Android takes its margins from the page's `@page` rule, and iOS from here.
  const margins = { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS };
  const { uri } = await printToFileAsync({ html, ...paperPoints(), margins });
  await share(name, 'application/pdf', (file) => new File(uri).move(file));
}
