const { createMetroConfig } = require('@dayring/mobile/config/createMetroConfig');

module.exports = createMetroConfig(__dirname);
