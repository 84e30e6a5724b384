import type { Links } from '../../src/adapters/links';

export class FakeLinks implements Links {
  private readonly listeners = new Set<(url: string) => void>();

  constructor(public launchUrl: string | null = null) {}

  subscribe(listener: (url: string) => void): () => void {
    this.listeners.add(listener);
    if (this.launchUrl) listener(this.launchUrl);
    this.launchUrl = null;
    return () => this.listeners.delete(listener);
  }

  openUrl(url: string): void {
    this.listeners.forEach((listener) => listener(url));
  }
}
