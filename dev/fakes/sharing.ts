import type { LocalFile } from '../../src/adapters/files';
import type { Sharing } from '../../src/adapters/sharing';

export class FakeSharing implements Sharing {
  readonly sharedFiles: LocalFile[] = [];
  readonly sharedTexts: string[] = [];

  async shareFile(file: LocalFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}
