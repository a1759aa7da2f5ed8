import { createStore, del, get, keys, set } from "idb-keyval";
import type { FilmStore } from "..";

export const blobOf = (bytes: Uint8Array, type: string): Blob =>
  new Blob([bytes as BlobPart], { type });

export function createFilmStore(): FilmStore {
  const store = createStore("acetate-films", "films");
  return {
    put: (name, bytes, mime) => set(name, blobOf(bytes, mime), store),
    async read(name) {
      const blob = await get<Blob>(name, store);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    async show(name) {
      const blob = await get<Blob>(name, store);
      if (!blob) return null;
      const uri = URL.createObjectURL(blob);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    remove: (name) => del(name, store),
    list: () => keys<string>(store),
  };
}
