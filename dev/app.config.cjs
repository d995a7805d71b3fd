module.exports = require('../mobile/describeApp.js')('../mobile/assets/images');
