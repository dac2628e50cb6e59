const createConfig = require("../app.config");

module.exports = (context) => ({
  ...createConfig(context),
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
});
