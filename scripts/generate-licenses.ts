/** Writes the list that the app's licence screen shows. */
import { writeFileSync } from "node:fs";

import { LICENSES_PATH, renderLicenses } from "./collect-licenses";
import { exportBundles } from "./export-bundles";

writeFileSync(LICENSES_PATH, renderLicenses(exportBundles()));
