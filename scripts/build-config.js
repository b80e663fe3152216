// Gives Gradle, CocoaPods and Xcode the values of `.env`. react-native-dotenv gives them to the JavaScript bundle.
// Usage: node scripts/build-config.js <android|ios> [--release]
// Prints JSON for Android and an xcconfig for iOS. With --release, it fails if a value that a release needs is invalid.
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs, parseEnv } = require('node:util');

const { version } = require('../package.json');

const PROJECT_ROOT = path.join(__dirname, '..');
const HTTPS_ORIGIN = /^https:\/\/([a-z\d.-]+)(?::\d+)?\/?$/i;
const POSITIVE_INTEGER = /^[1-9]\d*$/;
const MAPS_KEY_VARIABLES = { android: 'GOOGLE_MAPS_ANDROID_API_KEY', ios: 'GOOGLE_MAPS_IOS_API_KEY' };
const FIREBASE_FILES = { android: 'android/app/google-services.json', ios: 'ios/GoogleService-Info.plist' };

function hasFirebaseFile(platform) {
  return fs.existsSync(path.join(PROJECT_ROOT, FIREBASE_FILES[platform]));
}

/** Like react-native-dotenv, this ignores an environment variable that is empty. */
function readVariables(projectRoot) {
  const envPath = path.join(projectRoot, '.env');
  const fileVariables = fs.existsSync(envPath) ? parseEnv(fs.readFileSync(envPath, 'utf8')) : {};
  const overrides = Object.entries(process.env).filter(([, value]) => value !== '');
  return { ...fileVariables, ...Object.fromEntries(overrides) };
}

function listErrors(platform, variables, isRelease) {
  const { API_URL = '', BUILD_NUMBER } = variables;
  const errors = [];
  if (BUILD_NUMBER && !POSITIVE_INTEGER.test(BUILD_NUMBER)) {
    errors.push(`BUILD_NUMBER must be a positive integer, but is "${BUILD_NUMBER}".`);
  }
  if (isRelease && !HTTPS_ORIGIN.test(API_URL)) {
    errors.push(`A release build needs API_URL to be an https origin without a path, but it is "${API_URL}".`);
  }
  if (isRelease && !variables[MAPS_KEY_VARIABLES[platform]]) {
    errors.push(`A release build needs ${MAPS_KEY_VARIABLES[platform]}.`);
  }
  return errors;
}

function createBuildConfig(platform, variables) {
  return {
    version,
    buildNumber: Number(variables.BUILD_NUMBER || 1),
    linkHost: HTTPS_ORIGIN.exec(variables.API_URL ?? '')?.[1].toLowerCase() ?? 'localhost',
    // The Maps SDKs throw without a key, and draw an empty map with an invalid one.
    mapsApiKey: variables[MAPS_KEY_VARIABLES[platform]] || 'unset',
    hasFirebase: hasFirebaseFile(platform),
  };
}

/** Xcode exports build settings to script phases, so a setting named like its variable would override `.env` there. */
function formatXcconfig(config, teamId = '') {
  return [
    `MARKETING_VERSION = ${config.version}`,
    `CURRENT_PROJECT_VERSION = ${config.buildNumber}`,
    `DEVELOPMENT_TEAM = ${teamId}`,
    `BURJLENS_LINK_HOST = ${config.linkHost}`,
    `BURJLENS_MAPS_API_KEY = ${config.mapsApiKey}`,
    `BURJLENS_HAS_FIREBASE = ${config.hasFirebase ? 'YES' : 'NO'}`,
  ].join('\n');
}

function printBuildConfig() {
  const { positionals, values } = parseArgs({ allowPositionals: true, options: { release: { type: 'boolean' } } });
  const [platform] = positionals;
  if (platform !== 'android' && platform !== 'ios') {
    throw new Error(`platform must be "android" or "ios", but is "${platform}"`);
  }
  const variables = readVariables(PROJECT_ROOT);
  const errors = listErrors(platform, variables, values.release);
  if (errors.length > 0) {
    // Xcode lists the lines that start with "error:".
    errors.forEach(error => console.error(`error: ${error} Set it in .env (see .env.example).`));
    process.exit(1);
  }
  const config = createBuildConfig(platform, variables);
  console.log(platform === 'ios' ? formatXcconfig(config, variables.APPLE_TEAM_ID) : JSON.stringify(config));
}

if (require.main === module) {
  printBuildConfig();
}

module.exports = { hasFirebaseFile, readVariables };
