const path = require("node:path");
const { createMetroConfig } = require("../scripts/createMetroConfig");

const config = createMetroConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, "..")];

module.exports = config;
