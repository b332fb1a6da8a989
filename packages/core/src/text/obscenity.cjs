// Selects the package's CommonJS entry. Its ES module entry fails under Metro on the web.
module.exports = require('obscenity');
