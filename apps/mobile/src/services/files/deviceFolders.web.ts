import { createStore, del, get, keys, set } from 'idb-keyval';

import type { PrivateFolder } from './privateFolder';

export function openFolder(folderName: string): PrivateFolder {
  const table = createStore(`steadwell-${folderName}`, 'files');
  const uris = new Map<string, string>();
  const write = (name: string, bytes: BlobPart, type: string): Promise<void> =>
    set(name, new Blob([bytes], { type }), table);

  return {
    names: () => keys<string>(table),
    async uriOf(name) {
      const blob = uris.has(name) ? undefined : await get<Blob>(name, table);
      if (blob) uris.set(name, URL.createObjectURL(blob));
      return uris.get(name) ?? null;
    },
    // The bytes are read, since a picked file is only a reference to one on the disk.
    copyIn: async (name, sourceUri, mime) => write(name, await (await fetch(sourceUri)).arrayBuffer(), mime),
    write,
    async remove(name) {
      URL.revokeObjectURL(uris.get(name) ?? '');
      uris.delete(name);
      await del(name, table);
    },
  };
}

/** A browser's pickers make no copies. */
export function clearTemporaryFiles(): void {}
