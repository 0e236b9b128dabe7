import { randomUUID } from 'node:crypto';
import {
  createWriteStream,
  existsSync,
  mkdirSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { readdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

export interface WriteOptions {
  contentType: string;
  maxBytes: number;
  isCreationOnly: boolean;
}

export type WriteResult = 'written' | 'exists' | 'too_large';

/** Keeps each object as a file whose name is the percent-encoded object name. */
export class ObjectStore {
  private readonly directory: string;

  constructor(directory: string) {
    this.directory = directory;
    for (const name of ['objects', 'contentTypes', 'uploads']) {
      mkdirSync(path.join(directory, name), { recursive: true });
    }
  }

  getFilePath(objectName: string): string {
    return path.join(this.directory, 'objects', encodeURIComponent(objectName));
  }

  private getContentTypePath(objectName: string): string {
    return path.join(
      this.directory,
      'contentTypes',
      encodeURIComponent(objectName),
    );
  }

  hasObject(objectName: string): boolean {
    return existsSync(this.getFilePath(objectName));
  }

  readContentType(objectName: string): Promise<string> {
    return readFile(this.getContentTypePath(objectName), 'utf8');
  }

  async listObjectNames(prefix: string): Promise<string[]> {
    const fileNames = await readdir(path.join(this.directory, 'objects'));
    return fileNames
      .map(decodeURIComponent)
      .filter(objectName => objectName.startsWith(prefix))
      .sort();
  }

  /** As in Cloud Storage, the object appears only after the whole body has arrived. */
  async writeObject(
    objectName: string,
    body: AsyncIterable<Buffer>,
    { contentType, maxBytes, isCreationOnly }: WriteOptions,
  ): Promise<WriteResult> {
    const uploadPath = path.join(this.directory, 'uploads', randomUUID());
    try {
      await pipeline(body, createWriteStream(uploadPath));
      if ((await stat(uploadPath)).size > maxBytes) {
        return 'too_large';
      }
      // Synchronous calls make the check and the rename atomic across concurrent uploads.
      if (isCreationOnly && this.hasObject(objectName)) {
        return 'exists';
      }
      writeFileSync(this.getContentTypePath(objectName), contentType);
      renameSync(uploadPath, this.getFilePath(objectName));
      return 'written';
    } finally {
      await rm(uploadPath, { force: true });
    }
  }

  async deleteObject(objectName: string): Promise<void> {
    await rm(this.getFilePath(objectName), { force: true });
    await rm(this.getContentTypePath(objectName), { force: true });
  }
}
