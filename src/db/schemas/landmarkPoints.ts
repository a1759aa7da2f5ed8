import { tableSchema } from "@nozbe/watermelondb";

export const landmarkPointsSchema = tableSchema({
  name: "landmark_points",
  columns: [
    { name: "case_id", type: "string", isIndexed: true },
    { name: "code", type: "string" },
    { name: "x", type: "number" },
    { name: "y", type: "number" },
    { name: "placed_at", type: "number" },
  ],
});
