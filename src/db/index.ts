import type { Device } from "../device";
import { caseChanges } from "./caseChanges";
import { readCases, readOpenCase } from "./caseQueries";
import {
  type Addition,
  type CaseRepository,
  DEFAULT_PREFERENCES,
  type Preferences,
} from "./caseRepository";
import { keepFilm, shownName, sweepFilms } from "./filmFiles";
import { migrations } from "./migrations";
import { summaryFromRow } from "./model/case";
import { filmFromRow, filmToRow } from "./model/film";
import { schema } from "./schemas";
import { openTables, type RowChange } from "./tables";

const PREFERENCES = "preferences";

/**
 * A film's file is stored before its rows and removed after them. So a kill at any moment leaves
 * at worst a file that no row names, which the next start sweeps away.
 */
export async function openRepository(
  device: Pick<Device, "openDatabase" | "films">,
  onUpgrading?: () => void,
): Promise<CaseRepository> {
  const tables = openTables(await device.openDatabase({ schema, migrations }, onUpgrading));

  let queue: Promise<unknown> = Promise.resolve();
  function inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = queue.then(work);
    queue = result.catch(() => {});
    return result;
  }

  const sweep = (): Promise<void> =>
    tables
      .select("films")
      .then((rows) => sweepFilms(device.films, rows.map(filmFromRow)))
      .catch(() => {});

  async function removal(id: string, keptFilmId?: string): Promise<RowChange[]> {
    const open = await readOpenCase(tables, id);
    if (!open) return [];
    const changes = caseChanges(id, open, null);
    const users = (await tables.select("cases")).filter((row) => row.film_id === open.film.id);
    if (users.length === 1 && open.film.id !== keptFilmId)
      changes.push({ table: "films", before: filmToRow(open.film) });
    return changes;
  }

  async function add({ cases, filmBytes, replaces }: Addition): Promise<void> {
    const { film } = cases[0]!;
    const changes = cases.flatMap((each) => caseChanges(each.id, null, { ...each, history: [] }));
    const known = await tables.select("films", { id: [film.id] });
    if (known.length === 0) changes.push({ table: "films", after: filmToRow(film) });
    if (replaces) changes.push(...(await removal(replaces, film.id)));
    if (filmBytes) await keepFilm(device.films, film, filmBytes);
    await tables.write(changes);
    if (replaces) await forget(replaces);
  }

  async function remove(id: string): Promise<void> {
    await tables.write(await removal(id));
    await forget(id);
  }

  /** An edit that was waiting its turn must not bring a deleted case back. */
  const deleted = new Set<string>();
  function forget(id: string): Promise<void> {
    deleted.add(id);
    return sweep();
  }

  return {
    listCases: () => inTurn(async () => (await tables.select("cases")).map(summaryFromRow)),
    readCases: (ids) => inTurn(() => readCases(tables, ids)),
    openCase: (id) => inTurn(() => readOpenCase(tables, id)),
    addCases: (addition) =>
      inTurn(() =>
        add(addition).catch((error: unknown) => sweep().then(() => Promise.reject(error))),
      ),
    deleteCase: (id) => inTurn(() => remove(id)),
    saveCase: (edited, stored) =>
      inTurn(async () => {
        if (!deleted.has(edited.id)) await tables.write(caseChanges(edited.id, stored, edited));
      }),

    readFilm: (film) => device.films.read(film.filePath),
    showFilm: (film) => device.films.show(shownName(film)),
    sweepFilms: () => inTurn(sweep),

    loadPreferences: async () => ({
      ...DEFAULT_PREFERENCES,
      ...(await tables.getSetting<Preferences>(PREFERENCES)),
    }),
    savePreferences: (preferences) => inTurn(() => tables.setSetting(PREFERENCES, preferences)),
  };
}
