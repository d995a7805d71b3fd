module.exports = require('./describeApp.js')('./assets/images');
