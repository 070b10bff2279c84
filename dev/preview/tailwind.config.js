// Tailwind reads its configuration from the working directory, and emits no classes without it.
module.exports = require('../../tailwind.config.js');
