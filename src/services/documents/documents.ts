export type Paper = 'A4' | 'Letter';

export interface PrintJob {
  fileName: string;
  html: string;
  paper: Paper;
  /** In points, on every side. */
  margin: number;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

/** A file in the cache, ready to share. */
export interface CachedFile {
  uri: string;
  mimeType: string;
}

/** The control that a tablet's share sheet points at, in window coordinates. */
export interface ShareAnchor {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PickedFile {
  bytes: number;
  text(): Promise<string>;
  /** Deletes the picker's own copy, where it made one. */
  release?(): void;
}

export interface Documents {
  makePdf(job: PrintJob): Promise<CachedFile>;
  makeTextFile(file: TextFile): Promise<CachedFile>;
  /** Resolves when the share sheet closes, whether or not the user shared. */
  share(file: CachedFile, anchor?: ShareAnchor): Promise<void>;
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Deletes every file made so far. */
  sweep(): Promise<void>;
}
