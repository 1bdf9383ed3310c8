import type { PhotoFiles } from '../../../client/src/services/dependencies';

/** Holds each photo as its `data:` URI, which an image view and a multipart stand-in can both read. */
export class MemoryPhotoFiles implements PhotoFiles {
  readonly urisByFileName = new Map<string, string>();

  async importFile(sourceUri: string, fileName: string): Promise<void> {
    this.urisByFileName.set(fileName, sourceUri);
  }

  getUri(fileName: string): string {
    return this.urisByFileName.get(fileName) ?? 'data:,';
  }

  hasFile(fileName: string): boolean {
    return this.urisByFileName.has(fileName);
  }

  deleteFile(fileName: string): void {
    this.urisByFileName.delete(fileName);
  }
}
