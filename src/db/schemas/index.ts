import { appSchema } from "@nozbe/watermelondb";
import { calibrationsSchema } from "./calibrations";
import { casesSchema } from "./cases";
import { filmsSchema } from "./films";
import { historyEntriesSchema } from "./historyEntries";
import { landmarkPointsSchema } from "./landmarkPoints";

export const schema = appSchema({
  version: 1,
  tables: [
    casesSchema,
    filmsSchema,
    landmarkPointsSchema,
    calibrationsSchema,
    historyEntriesSchema,
  ],
});
