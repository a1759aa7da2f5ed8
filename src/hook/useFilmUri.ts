import { useEffect, useState } from "react";
import { useServices } from ".";
import type { Film } from "../ceph/case";

/** Undefined while the film is being fetched from storage, and null if it is not there. */
export function useFilmUri(film: Film): string | null | undefined {
  const { repository } = useServices();
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    let wanted = true;
    const showing = repository.showFilm(film).catch(() => null);
    void showing.then((shown) => wanted && setUri(shown?.uri ?? null));
    return () => {
      wanted = false;
      void showing.then((shown) => shown?.release());
    };
  }, [film, repository]);
  return uri;
}
