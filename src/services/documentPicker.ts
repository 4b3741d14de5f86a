export interface DocumentPicker {
  /**
   * Copies the file to a destination chosen in the system dialog, under the
   * last segment of `path`. Resolves false when the user cancels.
   */
  saveDocument(path: string, mimeType: string): Promise<boolean>;
  /** Resolves a temporary copy that the caller deletes, or null on cancellation. */
  pickDocument(): Promise<string | null>;
}
