/** Path separators, what Windows forbids, and the marks that reverse the direction of text. */
const UNSAFE = /[\\/:*?"<>|\u202a-\u202e\u2066-\u2069]/g;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** A label as the start of a file name that is safe on every system. */
export const fileStem = (label: string): string =>
  label
    .replace(UNSAFE, "_")
    .replace(/^[. ]+|[. ]+$/g, "")
    .replace(RESERVED_ON_WINDOWS, "$1_") || "case";
