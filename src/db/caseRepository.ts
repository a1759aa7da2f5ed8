import type { Case, CaseSummary, Film, OpenCase } from "../ceph/case";

export interface Preferences {
  quickTrace: boolean;
  backupNoticeSeen: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = { quickTrace: false, backupNoticeSeen: false };

/** New cases that share one film. */
export interface Addition {
  cases: Case[];
  /** The film's original bytes, unless it is stored already. */
  filmBytes?: Uint8Array;
  /** The id of a case to delete in the same write. */
  replaces?: string;
}

/**
 * Everything that is stored. Calls take effect in the order that they are made. A write is all or
 * nothing, resolves once it is on disk, and can be tried again after it fails.
 */
export interface CaseRepository {
  /** Reads no landmarks, history or film bytes. In no particular order. */
  listCases(): Promise<CaseSummary[]>;
  /** Without history, in the order asked for. Unknown ids are left out. */
  readCases(ids: string[]): Promise<Case[]>;
  openCase(id: string): Promise<OpenCase | null>;
  addCases(addition: Addition): Promise<void>;
  /**
   * Stores an edited case. `stored` is the case as it was last opened or saved, so that only what
   * differs from it need be written. Does nothing if the case has been deleted.
   */
  saveCase(edited: OpenCase, stored: OpenCase): Promise<void>;
  /** Also removes the film, unless another case uses it. */
  deleteCase(id: string): Promise<void>;

  /** The original bytes, or null if the film is missing. */
  readFilm(film: Film): Promise<Uint8Array | null>;
  /** An address for the pixels as stored, with no orientation tag, or null if the film is missing. */
  showFilm(film: Film): Promise<string | null>;

  /** Removes the files that no case names. It never rejects: the next sweep makes good a failure. */
  sweepFilms(): Promise<void>;

  loadPreferences(): Promise<Preferences>;
  savePreferences(preferences: Preferences): Promise<void>;
}
