export interface PickedFile {
  blob: Blob;
  /** Temporary: keep the file with `files.copyFromUri`. */
  uri: string;
  fileName: string;
  sizeBytes: number;
  /** As the platform reports it, which is not proof of the content. */
  mime: string;
}

export type PickedMediaType = 'photo' | 'video';

/** Each method resolves with null when the user cancels. */
export interface Pickers {
  /** Offers files of the given MIME types, or of any type when `mimes` is omitted. */
  pickDocument(mimes?: readonly string[]): Promise<PickedFile | null>;
  /** Delivers photos as JPEG or PNG, and videos as 720p H.264 where the platform can convert them. */
  pickPhotoOrVideo(mediaTypes?: readonly PickedMediaType[]): Promise<PickedFile | null>;
  /** Rejects with `PermissionDeniedError` when camera access is refused. */
  takePhoto(): Promise<PickedFile | null>;
}
