/** An outcome that the user must be told about, whichever screen is showing. */
export type Notice =
  | { readonly kind: 'audio-failed' }
  | { readonly kind: 'settings-write-failed' }
  | { readonly kind: 'storage-unreadable' }
  | { readonly kind: 'entry-interrupted'; readonly name: string }
  | { readonly kind: 'recording-empty' }
  | { readonly kind: 'recording-write-failed'; readonly rowCount: number }
  | { readonly kind: 'recording-duration-limit' }
  | { readonly kind: 'recording-resumed'; readonly gapMs: number }
  | { readonly kind: 'scan-saved'; readonly name: string; readonly lostPointCount: number }
  | { readonly kind: 'scan-lost' }
  | { readonly kind: 'scan-full' };

export type Notify = (notice: Notice) => void;
