// dev/ and dev/fake/ are Expo projects of their own, so that each has its entry point with no bundler alias.
const path = require('node:path');
const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const ROOT = path.dirname(require.resolve('../package.json'));

/** The root's app config, with its paths to assets made good from another folder. */
exports.appConfig = ({ projectRoot }) => {
  const { _internal, ...config } = getConfig(ROOT, { skipPlugins: true }).exp;
  const moved = (value) => path.join(path.relative(projectRoot, ROOT), value);
  return JSON.parse(JSON.stringify(config), (_key, value) =>
    value?.startsWith?.('./') ? moved(value) : value,
  );
};

exports.metroConfig = (projectRoot) => ({ ...getDefaultConfig(projectRoot), watchFolders: [ROOT] });
