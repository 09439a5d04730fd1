module.exports = require("../tooling/create-metro-config")(__dirname);
