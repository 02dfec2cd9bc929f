export interface StoredFile {
  name: string;
  bytes: number;
}

/** Lasting files. Names are relative paths such as `user/<id>/images/<id>.jpg`, since the app's folder can move. */
export interface FileStore {
  /** Writes the file whole or not at all. */
  write(name: string, content: Uint8Array<ArrayBuffer> | string): Promise<void>;
  readBytes(name: string): Promise<Uint8Array<ArrayBuffer> | null>;
  readText(name: string): Promise<string | null>;
  /** An address for showing the file. It holds only until the app closes. */
  uriOf(name: string): Promise<string | null>;
  /** Every file at any depth under a folder, whose name ends in a slash. */
  list(folder: string): Promise<StoredFile[]>;
  /** Removes a file, or a whole folder when the name ends in a slash. */
  remove(name: string): Promise<void>;
  /** The size of the copies that picking, photographing, printing and sharing leave behind. */
  temporaryBytes(): Promise<number>;
  clearTemporary(): Promise<void>;
}
