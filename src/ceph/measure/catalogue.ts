import downs from "../../assets/analyses/downs.json";
import eastman from "../../assets/analyses/eastman.json";
import jarabak from "../../assets/analyses/jarabak.json";
import kim from "../../assets/analyses/kim.json";
import mcnamara from "../../assets/analyses/mcnamara.json";
import ricketts from "../../assets/analyses/ricketts.json";
import steiner from "../../assets/analyses/steiner.json";
import tweed from "../../assets/analyses/tweed.json";
import wits from "../../assets/analyses/wits.json";
import { baselineAmong } from "../facing";
import type { LandmarkCode } from "../landmarks";
import { type Line, parseLine } from "./lines";
import { compile, type Construction, type Term } from "./vocabulary";

export type Unit = "deg" | "mm" | "percent";

interface Declaration {
  id: string;
  name: string;
  unit: Unit;
  construction: Construction;
  /** For everyone, or for males where there is a `normFemale`. */
  norm: number;
  sd: number;
  normFemale?: number;
  sdFemale?: number;
  /** Published as "low to high" and not as "mean ± SD". */
  asRange?: boolean;
  /** Left out, the notes are those of the measurement whose geometry this one shares. */
  note?: string;
  slipNote?: string;
}

export interface AnalysisFacts {
  id: string;
  name: string;
  source: string;
  /** Completes "The ± is …". */
  spread: string;
  /** How far it falls short of its author's, or whom its norms are for. */
  scope?: string;
}

export interface Measurement extends Declaration {
  analysis: AnalysisFacts;
  note: string;
  slipNote: string;
  term: Term;
  /** The landmarks of its geometry. */
  uses: LandmarkCode[];
  /** Those, and S and N where they are needed to tell the facing. */
  requires: LandmarkCode[];
  /** Every line whose ends must be apart. */
  lines: Line[];
}

export interface Analysis extends AnalysisFacts {
  measurements: Measurement[];
}

type DeclaredAnalysis = AnalysisFacts & { measurements: Declaration[] };

const main = [steiner, downs, wits, tweed] as DeclaredAnalysis[];
const more = [eastman, jarabak, mcnamara, ricketts, kim] as DeclaredAnalysis[];
const declarations = [...main, ...more].flatMap((analysis) => analysis.measurements);

function byId<T extends { id: string }>(list: readonly T[], id: string): T {
  const found = list.find((item) => item.id === id);
  if (!found) throw new Error(`Unknown measurement: ${id}`);
  return found;
}

function build(declared: Declaration, analysis: AnalysisFacts): Measurement {
  const { construction } = declared;
  const shared = typeof construction === "string" ? byId(declarations, construction) : {};
  const { note, slipNote } = { ...shared, ...declared };
  if (!note || !slipNote) throw new Error(`${declared.id} has no notes`);

  const term = compile(construction, (id) => byId(declarations, id).construction);
  const uses = [...new Set(term.codes)];
  const baseline = parseLine((baselineAmong(uses) ?? ["S", "N"]).join("→"));
  const lines = term.needsFacing ? [...term.lines, baseline] : term.lines;
  const requires = [...new Set([...uses, ...lines.flatMap((line) => line.codes)])];
  return { ...declared, analysis, note, slipNote, term, uses, requires, lines };
}

const buildAnalysis = ({ measurements, ...facts }: DeclaredAnalysis): Analysis => ({
  ...facts,
  measurements: measurements.map((declared) => build(declared, facts)),
});

const measurementsOf = (analyses: Analysis[]): Measurement[] =>
  analyses.flatMap((analysis) => analysis.measurements);

/** Steiner, Downs, Wits and Tweed, with their 28 measurements. */
export const MAIN_ANALYSES = main.map(buildAnalysis);
export const MORE_ANALYSES = more.map(buildAnalysis);
export const MAIN_MEASUREMENTS = measurementsOf(MAIN_ANALYSES);
export const MORE_MEASUREMENTS = measurementsOf(MORE_ANALYSES);
export const ALL_MEASUREMENTS = [...MAIN_MEASUREMENTS, ...MORE_MEASUREMENTS];

export const measurementById = (id: string): Measurement => byId(ALL_MEASUREMENTS, id);

export const measurementsUsing = (code: LandmarkCode): Measurement[] =>
  ALL_MEASUREMENTS.filter(({ uses }) => uses.includes(code));
