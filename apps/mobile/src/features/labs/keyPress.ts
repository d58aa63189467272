export interface KeyPress {
  /** As the browser names it, in lower case for a letter, and after `Mod+` with Control or Command. */
  readonly key: string;
  /** What has the focus. A `control` is a button or the like, which acts on Enter and Space by itself. */
  readonly within: 'dialog' | 'field' | 'control' | 'page';
  /** The key is being held down. */
  readonly isRepeat: boolean;
}

/** Gives what a key does, or nothing to leave the key to the browser. */
export type KeyMap = (press: KeyPress) => (() => unknown) | undefined;
