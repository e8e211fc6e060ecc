import builder from "./builder.json";
import core from "./core.json";
import documents from "./documents.json";
import equipment from "./equipment.json";
import fill from "./fill.json";
import people from "./people.json";
import reports from "./reports.json";
import review from "./review.json";
import sync from "./sync.json";

export default {
  ...core,
  ...fill,
  ...sync,
  ...builder,
  ...review,
  ...people,
  ...documents,
  ...equipment,
  ...reports,
  errors: {
    ...core.errors,
    ...fill.errors,
    ...sync.errors,
    ...builder.errors,
    ...review.errors,
    ...people.errors,
    ...documents.errors,
    ...equipment.errors,
    ...reports.errors,
  },
};
