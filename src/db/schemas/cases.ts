import { tableSchema } from "@nozbe/watermelondb";

export const casesSchema = tableSchema({
  name: "cases",
  columns: [
    { name: "label", type: "string" },
    { name: "sex", type: "string" },
    { name: "created_at", type: "number" },
    { name: "updated_at", type: "number" },
    { name: "film_id", type: "string" },
    { name: "current_landmark", type: "string" },
    { name: "format_version", type: "number" },
    { name: "dismissed_checks", type: "string" },
    // Written in the same batch as the rows that they count, so the case list reads one table.
    { name: "placed_count", type: "number" },
    { name: "calibrated", type: "boolean" },
  ],
});
