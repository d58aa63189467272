// Nothing is shared to a page, and a page outlives its file chooser.

export function noteEarlierPages(_pages: readonly unknown[]): void {}

export async function takeEarlierPages(): Promise<never[]> {
  return [];
}

export const takeSharedFiles = takeEarlierPages;
