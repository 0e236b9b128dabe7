/** The recordings directory. Every path is relative to it. */
export interface FileSystem {
  /** Creates the directory and its parents, excluded from backups. */
  createDirectory(path: string): Promise<void>;
  /** Returns the entry names of a directory; empty when it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Returns a URI that the player can open, or null when the file does not exist. */
  getUri(path: string): Promise<string | null>;
  getFreeBytes(): Promise<number>;
}
