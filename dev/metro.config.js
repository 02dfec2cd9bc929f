process.env.TAILWIND_ALSO = 'dev';
module.exports = require('../metro.base')(__dirname);
