export interface ShareService {
  shareText(message: string): Promise<void>;
  shareTextFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
}
