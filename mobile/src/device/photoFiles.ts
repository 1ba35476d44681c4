/** Photos that wait for upload. Persist the photo ID, never the URI: the directory's path can change. */
export interface PhotoFiles {
  /** Re-encodes a temporary image as an upright JPEG within the size limit, on durable storage. */
  importPhoto(photoId: string, sourceUri: string): Promise<void>;
  getUri(photoId: string): Promise<string>;
  hasPhoto(photoId: string): Promise<boolean>;
  /** Succeeds when the photo does not exist. */
  deletePhoto(photoId: string): Promise<void>;
  listPhotoIds(): Promise<string[]>;
  /** Appends the photo as the `file` part, in the form that the platform's HTTP client accepts. */
  appendUploadPart(formData: FormData, photoId: string): Promise<void>;
}
