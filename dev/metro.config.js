const path = require("node:path");

const { createMetroConfig } = require("../scripts/create-metro-config");

const config = createMetroConfig(__dirname);

for (const directory of ["src", "locales", "assets"]) {
  config.watchFolders.push(path.resolve(__dirname, "..", directory));
}

module.exports = config;
