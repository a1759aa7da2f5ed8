import { createStore, del, get, keys, set } from "idb-keyval";
import type { FilmStore } from "..";

export const blobOf = (bytes: Uint8Array, type: string): Blob =>
  new Blob([bytes as BlobPart], { type });

export function createFilmStore(): FilmStore {
  const store = createStore("acetate-films", "films");
  const shown = new Image();
  return {
    put: (name, bytes, mime) => set(name, blobOf(bytes, mime), store),
    async read(name) {
      const blob = await get<Blob>(name, store);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    async show(name) {
      const blob = await get<Blob>(name, store);
      if (!blob) return null;
      URL.revokeObjectURL(shown.src);
      // Loading begins now, while the screen that will show it is still being built.
      shown.src = URL.createObjectURL(blob);
      return shown.src;
    },
    remove: (name) => del(name, store),
    list: () => keys<string>(store),
  };
}
