const { resolve } = require('node:path');

const { getConfig } = require('expo/config');

// Icons and plugins belong to the native build of the root project, which loads this entry.
const { exp: rootConfig } = getConfig(resolve(__dirname, '../..'), { skipPlugins: true });
const { name, slug, scheme, platforms, orientation, userInterfaceStyle, extra } = rootConfig;

module.exports = { name, slug, scheme, platforms, orientation, userInterfaceStyle, extra };
