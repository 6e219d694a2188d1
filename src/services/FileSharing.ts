export interface FileSharing {
  isAvailable(): Promise<boolean>;
  /** Resolves when the share sheet closes, also if the user cancelled. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
