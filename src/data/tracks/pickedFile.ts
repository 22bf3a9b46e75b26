export interface PickedFile {
  name: string;
  sizeBytes: number;
  read(): Promise<Uint8Array>;
  /** Removes any copy that the picker made. The user's own file is never touched. */
  release(): void;
}
