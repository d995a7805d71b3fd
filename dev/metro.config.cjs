// Under the app's own config, a module that either build has transformed is in the cache for the other.
module.exports = require('../mobile/metro.config.js');
