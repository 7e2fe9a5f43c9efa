/** A JPEG. */
export interface MediaFile {
  base64: string;
}

/** Keeps files on this phone only, outside every backup. */
export interface MediaStore {
  put(id: string, file: MediaFile): Promise<void>;
  /** Resolves to a URI that an image can show, or to null when there is no such file. */
  get(id: string): Promise<string | null>;
  /** Does nothing when there is no such file. */
  remove(id: string): Promise<void>;
}
