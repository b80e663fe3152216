// Metro shares one transform cache among all projects on a machine. NativeWind's transformer exports no `getCacheKey`,
// so the cache's keys omit the inputs below, and Metro would serve a transform that was made with other values.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const { readVariables } = require('./build-config');

/** Returns a value for Metro's `cacheVersion` that changes with every input of a transform except its source file. */
function computeCacheVersion(projectRoot) {
  const readFile = name => fs.readFileSync(path.join(projectRoot, name), 'utf8');
  const variables = readVariables(projectRoot);
  const variableNames = Object.keys(parseEnv(readFile('.env.example')));
  const inputs = {
    // The transform of a dynamic import contains an absolute path.
    projectRoot,
    babelConfig: readFile('babel.config.js'),
    packageVersions: readFile('package-lock.json'),
    // react-native-dotenv inlines these.
    variableValues: variableNames.map(name => variables[name]),
  };
  return createHash('sha256').update(JSON.stringify(inputs)).digest('hex');
}

module.exports = { computeCacheVersion };
