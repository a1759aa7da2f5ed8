const PREFIX = "sha256-";

export const filmIdOf = (sha256: string): string => PREFIX + sha256;

/** False where an id was made from a hash, and from another hash than this one. */
export const idFitsHash = (id: string, sha256: string): boolean =>
  !id.startsWith(PREFIX) || id === filmIdOf(sha256);
