declare module "lokijs/src/incremental-indexeddb-adapter" {
  export default class IncrementalIndexedDBAdapter {
    constructor(options: { lazyCollections: string[] });
    loadDatabase(name: string, done: (result: unknown) => void): void;
    deleteDatabase(name: string, done: (result?: unknown) => void): void;
  }
}
