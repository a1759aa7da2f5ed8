import type { Film } from "../ceph/case";
import { inspectFilm } from "../ceph/film/inspect";
import type { FilmStore } from "../device";

/**
 * A film with an orientation tag is shown from a copy without it, and turned by the app. Android's
 * own turning crops the edges, which would shift the film under its landmarks.
 */
export const shownName = (film: Film): string =>
  film.orientation === 1 ? film.filePath : `bare-${film.filePath}`;

const namesOf = (film: Film): string[] => [...new Set([film.filePath, shownName(film)])];

/** Leaves alone a file that is there already: its name is its hash, and other cases may use it. */
export async function keepFilm(store: FilmStore, film: Film, bytes: Uint8Array): Promise<void> {
  const present = await store.list();
  for (const name of namesOf(film).filter((each) => !present.includes(each))) {
    await store.put(name, name === film.filePath ? bytes : inspectFilm(bytes).bare, film.mime);
  }
}

/** Removes every file that belongs to none of these films. */
export async function sweepFilms(store: FilmStore, films: Film[]): Promise<void> {
  const wanted = new Set(films.flatMap(namesOf));
  for (const name of await store.list()) if (!wanted.has(name)) await store.remove(name);
}
