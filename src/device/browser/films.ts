import { createStore, del, get, keys, set } from "idb-keyval";
import type { FilmStore } from "..";

export const blobOf = (bytes: Uint8Array, type: string): Blob =>
  new Blob([bytes as BlobPart], { type });

/**
 * Another thread takes up the decoding at the first frame after an image loads, and carries on
 * while its screen is built. An image that fails is reported by that screen.
 */
async function startDecoding(image: HTMLImageElement): Promise<void> {
  image.decode().catch(() => {});
  await new Promise((ended) => (image.onload = image.onerror = ended));
  await new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)));
}

export function createFilmStore(): FilmStore {
  const store = createStore("acetate-films", "films");
  let shown = new Image();
  return {
    put: (name, bytes, mime) => set(name, blobOf(bytes, mime), store),
    async read(name) {
      const blob = await get<Blob>(name, store);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    async show(name) {
      const blob = await get<Blob>(name, store);
      if (!blob) return null;
      const image = Object.assign(new Image(), { src: URL.createObjectURL(blob) });
      await startDecoding(image);
      URL.revokeObjectURL(shown.src);
      shown = image;
      return image.src;
    },
    remove: (name) => del(name, store),
    list: () => keys<string>(store),
  };
}
