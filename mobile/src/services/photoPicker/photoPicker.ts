export type PhotoSource = 'camera' | 'library';

/** An upright JPEG without metadata. It exists only in memory. */
export interface Photo {
  base64: string;
  width: number;
  height: number;
}

export interface PhotoPicker {
  /** Resolves to null when the user cancels. The camera needs the `camera` permission first. */
  pickPhoto(source: PhotoSource, maxSidePixels: number): Promise<Photo | null>;
}

export function getPhotoUri({ base64 }: Photo): string {
  return `data:image/jpeg;base64,${base64}`;
}
