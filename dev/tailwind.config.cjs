const { join } = require('node:path');
const clientConfig = require('../client/tailwind.config.js');

module.exports = { ...clientConfig, content: [...clientConfig.content, join(__dirname, 'panel/*.tsx')] };
