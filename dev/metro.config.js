const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// The dev server calls this on every reload, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const APP_DIRECTORIES = ['app', 'components', 'constants', 'hooks', 'lib', 'types'];

const config = getDefaultConfig(__dirname);
config.watchFolders.push(...APP_DIRECTORIES.map((name) => path.join(__dirname, '..', name)));
config.resolver.assetExts.push('wasm');

module.exports = config;
