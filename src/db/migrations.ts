import { schemaMigrations } from "@nozbe/watermelondb/Schema/migrations";

/** Every schema version after the first needs a step here, and a sample in test/formats. */
export const migrations = schemaMigrations({ migrations: [] });
