import { posix } from 'node:path';

import { createMockState } from './mock-state';

export const Paths = { document: 'file:///document', cache: 'file:///cache' };

export const fileSystemMock = createMockState(() => ({
  files: new Map<string, Uint8Array>(),
  directories: new Set(Object.values(Paths)),
}));

class PathEntry {
  readonly uri: string;
  readonly name: string;

  constructor(...segments: (string | PathEntry)[]) {
    this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    this.name = posix.basename(this.uri);
  }
}

export class File extends PathEntry {
  get exists() {
    return fileSystemMock.files.has(this.uri);
  }

  async bytes() {
    if (!this.exists) throw new Error(`Unable to read ${this.uri}: it does not exist`);
    return fileSystemMock.files.get(this.uri);
  }

  write(bytes: Uint8Array) {
    if (!fileSystemMock.directories.has(posix.dirname(this.uri))) {
      throw new Error(`Unable to write ${this.uri}: its directory does not exist`);
    }
    fileSystemMock.files.set(this.uri, bytes);
  }

  delete() {
    if (!this.exists) throw new Error(`Unable to delete ${this.uri}: it does not exist`);
    fileSystemMock.files.delete(this.uri);
  }
}

export class Directory extends PathEntry {
  get exists() {
    return fileSystemMock.directories.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`Unable to create ${this.uri}: it exists`);
    fileSystemMock.directories.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`Unable to list ${this.uri}: it does not exist`);
    const uris = [...fileSystemMock.files.keys()].filter((uri) => posix.dirname(uri) === this.uri);
    return uris.map((uri) => new File(uri));
  }
}
