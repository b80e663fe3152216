const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

const SOURCE_ENTRY_PACKAGES = ['react-native-gesture-handler', '@gorhom/bottom-sheet'];

/** Resolves package entry points as Metro does. */
function filterPackage(manifest) {
  if (manifest.name === 'react-native') {
    return { ...manifest, exports: undefined };
  }
  // The manifest of react-native-gesture-handler/jest-utils has no name.
  if (SOURCE_ENTRY_PACKAGES.includes(manifest.name) || manifest['react-native'] === '../src/jestUtils/index') {
    return { ...manifest, main: manifest['react-native'] };
  }
  return manifest;
}

module.exports = (request, options) => resolveWithReanimated(request, { ...options, packageFilter: filterPackage });
