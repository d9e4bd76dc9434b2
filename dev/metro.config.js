const path = require('node:path');

// Metro calls Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const { getDefaultConfig } = require('expo/metro-config');

const { transformer } = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = transformer.getTransformOptions;
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
