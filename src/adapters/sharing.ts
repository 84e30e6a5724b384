import type { LocalFile } from './files';

export interface Sharing {
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
