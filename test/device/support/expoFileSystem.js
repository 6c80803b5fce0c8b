import { existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import path from 'node:path';

// The part of expo-file-system that the app uses, over Node's file system. Registering this file
// with `module.register` makes `resolve` substitute it for the package.

export const resolve = (specifier, context, resolveNext) =>
  resolveNext(specifier === 'expo-file-system' ? import.meta.url : specifier, context);

/** A test sets `document` to a directory of its own. */
export const Paths = { document: null };

class Entry {
  constructor(...parts) {
    this.uri = path.join(...parts.map((part) => part.uri ?? part));
    this.name = path.basename(this.uri);
  }

  get exists() {
    return existsSync(this.uri);
  }
}

export class File extends Entry {
  move(destination) {
    return rename(this.uri, destination.uri);
  }

  delete() {
    rmSync(this.uri);
  }
}

export class Directory extends Entry {
  create({ idempotent }) {
    mkdirSync(this.uri, { recursive: idempotent });
  }

  list() {
    return readdirSync(this.uri).map((name) => new File(this, name));
  }
}
