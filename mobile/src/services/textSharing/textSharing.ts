export interface TextSharing {
  /** Offers `message` in the system share sheet. */
  shareText(message: string): Promise<void>;
}
