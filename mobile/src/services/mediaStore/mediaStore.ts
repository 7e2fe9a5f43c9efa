/** A JPEG. */
export interface MediaFile {
  base64: string;
}

/** Keeps files on this phone only, outside every backup. */
export interface MediaStore {
  /** Resolves to the id of the stored file. */
  put(file: MediaFile): Promise<string>;
  /** Resolves to a URI that an image can show, or to null when there is no such file. */
  get(id: string): Promise<string | null>;
  remove(id: string): Promise<void>;
}
