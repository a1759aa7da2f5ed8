import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import sirv from "sirv";

/** A file whose name holds its hash never changes. */
const HASHED = /[0-9a-f]{32}/;

export interface Served {
  url: string;
  stop(): void;
}

/** Serves a build to this computer alone. Port 0 takes any that is free. */
export async function serve(folder = "dist", port = 0): Promise<Served> {
  if (!existsSync(join(folder, "index.html")))
    throw new Error("There is no build. Run `npm run build` first.");
  const files = sirv(folder, {
    dev: true,
    etag: true,
    setHeaders: (response, path) =>
      response.setHeader(
        "Cache-Control",
        HASHED.test(path) ? "max-age=31536000, immutable" : "no-cache",
      ),
  });
  const server = createServer(files).listen(port, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    stop: () => server.close().closeAllConnections(),
  };
}
