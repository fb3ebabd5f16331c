const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { getDefaultConfig } = require('expo/metro-config');
const { version } = require('./package.json');

const config = getDefaultConfig(__dirname);

// Public settings and the app config are compiled into modules, so a change of either must miss Metro's cache.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion = createHash('sha256')
  .update(JSON.stringify([version, settings.sort()]))
  .update(readFileSync(require.resolve('./app.config.ts')))
  .digest('hex');

// Paper is given Ionicons, but would still bundle its own 1.3 MB icon font if it could find it.
config.resolver.blockList = [config.resolver.blockList, /[/\\]MaterialCommunityIcons\.js$/].flat();

// Without this a phone app would build, then close at launch or never reach its server.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entryFiles, options, getDependencies) => {
  const isPhoneRelease = !options.dev && ['android', 'ios'].includes(options.platform);
  if (isPhoneRelease && !/^https:\/\/\S+$/.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
    throw new Error(
      'Set EXPO_PUBLIC_API_URL in .env to the https:// address of the server, then build again',
    );
  }
  return getTransformOptions(entryFiles, options, getDependencies);
};

module.exports = config;
