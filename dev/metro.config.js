module.exports = require('./expoProject').metroConfig(__dirname);
