module.exports = require('./expoProject').appConfig;
