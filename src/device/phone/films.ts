import { Directory, Paths } from "expo-file-system";
import type { FilmStore } from "..";
import { deleteIfPresent, fileIn, writeWhole } from "./files";

export function createFilmStore(): FilmStore {
  const folder = new Directory(Paths.document, "films");

  return {
    async put(name, bytes) {
      // A `File` follows its move, so the clean-up needs one of its own.
      const aside = () => fileIn(folder, `${name}.partial`);
      folder.create({ idempotent: true });
      try {
        writeWhole(aside(), bytes);
        await aside().move(fileIn(folder, name), { overwrite: true });
      } finally {
        deleteIfPresent(aside());
      }
    },

    async read(name) {
      const file = fileIn(folder, name);
      return file.exists ? file.bytes() : null;
    },

    async show(name) {
      const file = fileIn(folder, name);
      return file.exists ? file.uri : null;
    },

    async remove(name) {
      deleteIfPresent(fileIn(folder, name));
    },

    async list() {
      return folder.exists ? folder.list().map((entry) => entry.name) : [];
    },
  };
}
