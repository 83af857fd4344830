const os = require('node:os');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const CACHE_DIRECTORY = path.join(
  os.tmpdir(),
  `kelpie-metro-web-${os.userInfo().username}`,
);
const ASSET_REGISTRY = 'react-native-web/dist/modules/AssetRegistry';
const RENDERER_MODULES = new Map([
  ['react-native', 'react-native-web'],
  ['@react-native/assets-registry/registry', ASSET_REGISTRY],
]);

module.exports = mergeConfig(getDefaultConfig(PROJECT_ROOT), {
  cacheStores: ({ FileStore }) => [new FileStore({ root: CACHE_DIRECTORY })],
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        RENDERER_MODULES.get(moduleName) ?? moduleName,
        platform,
      ),
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  transformer: {
    assetRegistryPath: ASSET_REGISTRY,
    // The default is an absolute path, which gives each checkout its own cache keys.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});
