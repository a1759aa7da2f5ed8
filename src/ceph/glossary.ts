import entries from "../assets/glossary.json";
import { LANDMARK_CODES, type LandmarkCode } from "./landmarks";

export interface GlossaryEntry {
  name: string;
  definition: string;
  tip: string;
  /** There is one on each side of the head, so it can show as two outlines. */
  paired: boolean;
}

export const GLOSSARY: Record<LandmarkCode, GlossaryEntry> = entries;

/** The landmarks whose code or name holds the query, with an exact code first. */
export function searchGlossary(query: string): LandmarkCode[] {
  const wanted = query.trim().toLowerCase();
  const exact = (code: LandmarkCode): number => Number(code.toLowerCase() === wanted);
  return LANDMARK_CODES.filter((code) =>
    `${code} ${GLOSSARY[code].name}`.toLowerCase().includes(wanted),
  ).sort((a, b) => exact(b) - exact(a));
}
