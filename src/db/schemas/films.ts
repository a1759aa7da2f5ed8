import { tableSchema } from "@nozbe/watermelondb";

export const filmsSchema = tableSchema({
  name: "films",
  columns: [
    { name: "file_path", type: "string" },
    { name: "width", type: "number" },
    { name: "height", type: "number" },
    { name: "mime", type: "string" },
    { name: "sha256", type: "string" },
    { name: "orientation", type: "number" },
  ],
});
