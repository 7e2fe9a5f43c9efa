export interface FileSharing {
  /** Offers `csv` as a file in the system share sheet. */
  shareCsv(fileName: string, csv: string): Promise<void>;
}
