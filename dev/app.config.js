const config = require("../app.config");

module.exports = { ...config, name: "Crewmark Dev" };
