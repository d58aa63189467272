export interface FileViewProps {
  /** A copy on this device. The views never touch the network. */
  readonly uri: string;
  readonly title: string;
  /** The file could not be drawn. */
  readonly onUnreadable: (cause: unknown) => void;
}
