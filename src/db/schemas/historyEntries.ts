import { tableSchema } from "@nozbe/watermelondb";

export const historyEntriesSchema = tableSchema({
  name: "history_entries",
  columns: [
    { name: "case_id", type: "string", isIndexed: true },
    { name: "seq", type: "number" },
    { name: "kind", type: "string" },
    { name: "code", type: "string", isOptional: true },
    { name: "before", type: "string", isOptional: true },
    { name: "after", type: "string", isOptional: true },
    { name: "undone", type: "boolean" },
  ],
});
