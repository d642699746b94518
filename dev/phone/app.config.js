// Icons and plugins belong to the native build of the root project, which loads this entry.
const { name, slug, scheme, platforms, orientation, userInterfaceStyle } =
  require('../../app.json').expo;

module.exports = { name, slug, scheme, platforms, orientation, userInterfaceStyle };
