import { serve } from "./serve";

void serve("dist", 4173).then(({ url }) => console.log(`Acetate is at ${url}`));
