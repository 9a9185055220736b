export interface ExportFile {
  name: string;
  json: string;
  /** False when the server was out of reach, and it holds only what is on this device. */
  complete: boolean;
}

export interface FileOutlet {
  /** Opens the share sheet on a phone, and downloads in a browser. */
  handOver(file: ExportFile): Promise<void>;
  /** Removes any copy that handing over left behind. */
  tidy(): Promise<void>;
}
