import { unparse } from "papaparse";
import type { Case } from "./case";
import { LANDMARK_CODES } from "./landmarks";
import { ALL_MEASUREMENTS } from "./measure/catalogue";
import { read } from "./measure/reading";

type Cell = string | number | undefined;
type Column = [heading: string, cell: (traced: Case) => Cell];

/** Without it, Excel reads UTF-8 as the system's own code page. */
const BYTE_ORDER_MARK = "\ufeff";

/**
 * Text that a spreadsheet would run as a formula, or change into another number or a date, such as
 * 007, 1E5 and 3/4. It gets an apostrophe in front. Cells that are numbers never do.
 */
const NOT_TAKEN_AS_TEXT = /^[=+\-@＝＋－＠]|^(?![1-9]\d{0,10}$)\d[\d\s.,:/%e+-]*$/i;

const COLUMNS: Column[] = [
  ["id", (traced) => traced.id],
  ["label", (traced) => traced.label],
  ["sex", (traced) => traced.sex],
  ["createdAt", (traced) => traced.createdAt],
  ["updatedAt", (traced) => traced.updatedAt],
  ["filmWidth", (traced) => traced.film.width],
  ["filmHeight", (traced) => traced.film.height],
  ["mmPerPx", (traced) => traced.calibration?.mmPerPx],
  ...ALL_MEASUREMENTS.map((measurement): Column => [
    measurement.id,
    (traced) => {
      const reading = read(measurement, traced);
      return reading.status === "measured" ? reading.value : undefined;
    },
  ]),
  ...LANDMARK_CODES.flatMap((code): Column[] => [
    [`${code}.x`, (traced) => traced.landmarks[code]?.x],
    [`${code}.y`, (traced) => traced.landmarks[code]?.y],
  ]),
];

/** Where the list separator is a semicolon, Excel starts a new cell at one, even inside quotes. */
const guardSemicolons = (cell: Cell): Cell =>
  typeof cell === "string" ? cell.replace(/;(?=[\s"]*[=+\-@])/g, ";'") : cell;

const lines = (rows: Cell[][]): string =>
  rows.length === 0
    ? ""
    : `${unparse(rows, { quotes: (cell) => typeof cell === "string", escapeFormulae: NOT_TAKEN_AS_TEXT })}\r\n`;

export const csvHeader = (): string =>
  BYTE_ORDER_MARK + lines([COLUMNS.map(([heading]) => heading)]);

export const csvRows = (cases: readonly Case[]): string =>
  lines(cases.map((traced) => COLUMNS.map(([, cell]) => guardSemicolons(cell(traced)))));
