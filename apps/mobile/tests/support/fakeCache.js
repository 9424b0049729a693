const { disk } = require('./fakeServices');

// Stands in for expo-file-system in the cache folder alone, over the temporary files of the test's disk.

const Paths = { cache: { uri: 'file:///cache/' } };

class File {
  constructor(uri) {
    this.uri = uri;
  }
  async bytes() {
    if (!disk.temporary.has(this.uri)) throw new Error('No such file');
    return disk.temporary.get(this.uri);
  }
  async write(bytes) {
    disk.temporary.set(this.uri, bytes);
  }
  delete() {
    if (!disk.temporary.delete(this.uri)) throw new Error('No such file');
  }
}

class Directory {
  constructor(parent, name) {
    this.uri = `${parent.uri}${name}/`;
  }
  delete() {
    const inside = [...disk.temporary.keys()].filter((uri) => uri.startsWith(this.uri));
    if (inside.length === 0) throw new Error('No such folder');
    for (const uri of inside) disk.temporary.delete(uri);
  }
}

module.exports = { Directory, File, Paths };
