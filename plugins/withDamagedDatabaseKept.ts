import { cp, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import {
  withDangerousMod,
  withPlugins,
  withSettingsGradle,
  type ConfigPlugin,
} from "expo/config-plugins";

const COPY = "watermelondb";
const SOURCES = ["build.gradle", "gradle.properties", "src"];
const OPENER = "src/main/java/com/nozbe/watermelondb/WMDatabase.java";
const OPEN_AND_DELETE = "SQLiteDatabase.openDatabase(path, null, openFlags);";
const OPEN_AND_KEEP = "SQLiteDatabase.openDatabase(path, null, openFlags, damaged -> {});";
const USE_COPY = `project(':nozbe_watermelondb').projectDir = new File(rootDir, '${COPY}')`;

const withMendedCopy: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const { resolve } = createRequire(join(projectRoot, "package.json"));
      const library = join(dirname(resolve("@nozbe/watermelondb/package.json")), "native/android");
      const copy = join(platformProjectRoot, COPY);
      for (const source of SOURCES) {
        await cp(join(library, source), join(copy, source), { recursive: true });
      }

      const java = await readFile(join(copy, OPENER), "utf8");
      if (!java.includes(OPEN_AND_DELETE)) {
        throw new Error(`WatermelonDB's ${OPENER} no longer has the call ${OPEN_AND_DELETE}`);
      }
      await writeFile(join(copy, OPENER), java.replace(OPEN_AND_DELETE, OPEN_AND_KEEP));
      return mod;
    },
  ]);

const withCopyLinked: ConfigPlugin = (config) =>
  withSettingsGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(USE_COPY)) mod.modResults.contents += `\n${USE_COPY}\n`;
    return mod;
  });

/**
 * WatermelonDB opens its database with Android's default error handler, which deletes a damaged
 * file before JavaScript hears of it. This builds the library from a copy that passes a handler
 * which does nothing, so the error is thrown and the file stays.
 */
const withDamagedDatabaseKept: ConfigPlugin = (config) =>
  withPlugins(config, [withMendedCopy, withCopyLinked]);

export default withDamagedDatabaseKept;
