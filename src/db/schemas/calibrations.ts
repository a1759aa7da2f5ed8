import { tableSchema } from "@nozbe/watermelondb";

export const calibrationsSchema = tableSchema({
  name: "calibrations",
  columns: [
    { name: "case_id", type: "string", isIndexed: true },
    { name: "p1x", type: "number" },
    { name: "p1y", type: "number" },
    { name: "p2x", type: "number" },
    { name: "p2y", type: "number" },
    { name: "known_mm", type: "number" },
    { name: "mm_per_px", type: "number" },
    { name: "created_at", type: "number" },
  ],
});
