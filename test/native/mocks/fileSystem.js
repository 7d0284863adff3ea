const joinUri = ([base, ...names]) => new URL(names.join('/'), base.uri ?? base).href;

/** On iOS, /var is a symbolic link to /private/var. The keys of `device.files` use /var. */
const resolveLink = uri => uri.replace('/private/var/', '/var/');

export const createFileSystemMock = device => {
  class File {
    constructor(...segments) {
      this.uri = joinUri(segments);
    }

    get exists() {
      return device.files.has(resolveLink(this.uri));
    }

    get size() {
      return device.files.get(resolveLink(this.uri))?.length ?? 0;
    }

    write(bytes) {
      device.files.set(resolveLink(this.uri), bytes);
    }

    textSync() {
      if (!this.exists) {
        throw new Error('Unable to read file: path does not exist');
      }
      return device.files.get(resolveLink(this.uri));
    }

    rename(name) {
      const bytes = device.files.get(resolveLink(this.uri));
      this.delete();
      this.uri = new URL(name, this.uri).href;
      this.write(bytes);
    }

    async bytes() {
      return device.files.get(resolveLink(this.uri));
    }

    delete() {
      if (!device.files.delete(resolveLink(this.uri))) {
        throw new Error('Unable to delete file or directory: path does not exist');
      }
    }
  }

  class Directory {
    exists = true;

    constructor(...segments) {
      this.uri = joinUri(segments).replace(/\/?$/, '/');
    }

    get parentDirectory() {
      return new Directory(this, '..');
    }

    create() {}

    list() {
      const descendants = [...device.files.keys()].filter(uri => uri.startsWith(this.uri));
      const names = new Set(descendants.map(uri => uri.slice(this.uri.length).split('/')[0]));
      return [...names].map(name =>
        device.files.has(this.uri + name) ? new File(this, name) : new Directory(this, name),
      );
    }
  }

  const Paths = {
    get cache() {
      return new Directory(device.directories.cache);
    },
    get document() {
      return new Directory(device.directories.document);
    },
  };

  return {Directory, File, Paths};
};
