/** SQLite hands a boolean column back as 0 or 1. */
export type Flag = boolean | 0 | 1;

/** WatermelonDB keeps dates as milliseconds. */
export const isoOf = (milliseconds: number): string => new Date(milliseconds).toISOString();
