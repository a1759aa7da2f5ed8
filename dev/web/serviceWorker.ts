import { join } from "node:path";
import { generateSW } from "workbox-build";

/** Writes a worker that keeps every file of a build, so that the app runs with the network off. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: folder,
    swDest: join(folder, "sw.js"),
    globPatterns: ["**/*.{html,js,ttf,png,jpg,ico,webmanifest}"],
    // The defaults leave out the fonts, which lie under node_modules, and the main script.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: "index.html",
    inlineWorkboxRuntime: true,
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}
