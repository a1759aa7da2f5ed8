import type { AppSchema, DatabaseAdapter } from "@nozbe/watermelondb";
import type { SchemaMigrations } from "@nozbe/watermelondb/Schema/migrations";
import type { View } from "react-native";
import type { FilmMime } from "../ceph/case";
import type { Point, Size } from "../ceph/geometry";

export type Unsubscribe = () => void;

export interface DatabaseLayout {
  schema: AppSchema;
  migrations: SchemaMigrations;
}

/** The part of a WatermelonDB adapter that plain rows need. A write ends once it is on disk. */
export type RowAdapter = Pick<
  DatabaseAdapter,
  "schema" | "unsafeQueryRaw" | "batch" | "getLocal" | "setLocal"
>;

/** Film bytes by name. A film is stored whole or not at all. */
export interface FilmStore {
  put(name: string, bytes: Uint8Array, mime: FilmMime): Promise<void>;
  read(name: string): Promise<Uint8Array | null>;
  /** An address for an `Image`, good until another film is shown. */
  show(name: string): Promise<string | null>;
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
}

export interface PickedFile {
  size: number;
  /** Null when the file is over the limit, and so was not read. */
  bytes: Uint8Array | null;
}

export interface OutgoingFile {
  name: string;
  mime: "application/json" | "text/csv";
  text: string;
}

/** Positions are in points from the top left of the watched view. */
export interface MouseHandlers {
  onZoom(factor: number, about: Point): void;
  /** A right-drag or space-drag, which the touch gesture never sees. */
  onPan(by: Point): void;
  onPanEnd(): void;
}

export type KeyCommand =
  "left" | "right" | "up" | "down" | "next" | "previous" | "undo" | "redo" | "remove";

/** Keys without a handler keep their usual meaning. `repeated` is true while a key is held. */
export type KeyHandlers = Partial<Record<KeyCommand, (repeated: boolean) => void>>;

/** What the app needs from the phone or browser that it runs on. An entry point hands it in. */
export interface Device {
  /** Resolves once this is the only running copy. Calls `onWaiting` if another is running now. */
  claimStorage(onWaiting: () => void): Promise<void>;
  /**
   * Rejects, and leaves the stored data alone, if the database will not open. Calls `onUpgrading`
   * if it must first rewrite what an earlier version stored.
   */
  openDatabase(layout: DatabaseLayout, onUpgrading?: () => void): Promise<RowAdapter>;
  films: FilmStore;
  /** Calls the listener as the app goes to the background, while code can still run. */
  onBackground(listener: () => void): Unsubscribe;
  /** Asks before the app is closed while `hasUnsavedWork` holds, where a platform can. */
  guardExit?(hasUnsavedWork: () => boolean): Unsubscribe;
  /** Calls the listener when a newer version is ready; `restart` switches to it. */
  onUpdateReady?(listener: (restart: () => void) => void): Unsubscribe;

  newId(): string;
  sha256(bytes: Uint8Array): Promise<string>;
  /** The size that the platform's decoder reports. Rejects if it can't read the image. */
  imageSize(bytes: Uint8Array, mime: FilmMime): Promise<Size>;

  /** Null if the person cancels. */
  pickFile(kind: "caseFile" | "filmOrCaseFile", maxBytes: number): Promise<PickedFile | null>;
  /** Opens the share sheet or starts a download. Resolving does not mean that it was saved. */
  sendFile(file: OutgoingFile): Promise<void>;
  /** Present where the share sheet may offer no way to save. False if the person cancels. */
  saveToFolder?(file: OutgoingFile): Promise<boolean>;
  /** False where there is no share sheet; `copyText` is then present. */
  shareText(title: string, text: string): Promise<boolean>;
  copyText?(text: string): Promise<void>;
  /** Shares a page as a PDF, or opens the print dialog. `name` has no extension. */
  sendReport(name: string, html: string): Promise<void>;

  watchMouse?(view: View, handlers: MouseHandlers): Unsubscribe;
  /** Leaves alone keys that are meant for a text field, a dialog or a control reached with Tab. */
  watchKeys?(handlers: () => KeyHandlers): Unsubscribe;
}
