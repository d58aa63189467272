import { Directory, File, Paths } from 'expo-file-system';

import { newId } from '@/core/ids';

import type { PrivateFolder } from './privateFolder';

export const SHARED_FOLDER = 'Shared';
export const INCOMING_FOLDER = 'Incoming';

/** Where the pickers, the printer and sharing leave copies in the cache. */
const TEMPORARY_FOLDERS = ['DocumentPicker', 'ImagePicker', 'Print', SHARED_FOLDER, INCOMING_FOLDER];

/** The native configuration keeps all of the app's documents out of backups. */
export function openFolder(folderName: string): PrivateFolder {
  const folder = (): Directory => new Directory(Paths.document, folderName);
  const fileAt = (name: string): File => new File(folder(), name);
  const drafts = new Set<string>();

  // Filled under another name, so that half a file is never taken for a whole one.
  async function create(name: string, fill: (draft: File) => void | Promise<void>): Promise<void> {
    folder().create({ idempotent: true, intermediates: true });
    const draft = fileAt(`${newId()}.part`);
    const draftName = draft.name;
    drafts.add(draftName);
    try {
      await fill(draft);
      await draft.move(fileAt(name), { overwrite: true });
    } catch (error) {
      if (draft.exists) draft.delete();
      throw error;
    } finally {
      drafts.delete(draftName);
    }
  }

  return {
    names: async () =>
      (folder().exists ? folder().list() : []).map(({ name }) => name).filter((name) => !drafts.has(name)),
    uriOf: async (name) => (fileAt(name).exists ? fileAt(name).uri : null),
    copyIn: (name, sourceUri) => create(name, (draft) => new File(sourceUri).copy(draft)),
    write: (name, bytes) => create(name, (draft) => draft.write(bytes)),
    async remove(name) {
      if (fileAt(name).exists) fileAt(name).delete();
    },
  };
}

export function clearTemporaryFiles(): void {
  for (const name of TEMPORARY_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
