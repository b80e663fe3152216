const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { computeCacheVersion } = require('../metro-cache-version');

let temporaryDirectory;

function createProject(name) {
  const projectRoot = path.join(temporaryDirectory, name);
  fs.mkdirSync(projectRoot);
  fs.writeFileSync(path.join(projectRoot, '.env.example'), 'API_URL=');
  fs.writeFileSync(path.join(projectRoot, 'babel.config.js'), '');
  fs.writeFileSync(path.join(projectRoot, 'package-lock.json'), '{}');
  return projectRoot;
}

beforeEach(() => {
  temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'burjlens-'));
  jest.replaceProperty(process, 'env', {});
});

afterEach(() => {
  jest.restoreAllMocks();
  fs.rmSync(temporaryDirectory, { recursive: true });
});

test('two checkouts with the same files have different versions', () => {
  expect(computeCacheVersion(createProject('first'))).not.toBe(computeCacheVersion(createProject('second')));
});

test.each([
  ['.env', 'API_URL=https://api.example.com'],
  ['babel.config.js', 'module.exports = {};'],
  ['package-lock.json', '{"packages": {}}'],
])('a change to %s changes the version', (fileName, content) => {
  const projectRoot = createProject('app');
  const initialVersion = computeCacheVersion(projectRoot);

  fs.writeFileSync(path.join(projectRoot, fileName), content);

  expect(computeCacheVersion(projectRoot)).not.toBe(initialVersion);
});

test('an environment variable that .env.example names changes the version', () => {
  const projectRoot = createProject('app');
  const initialVersion = computeCacheVersion(projectRoot);

  process.env.API_URL = 'https://api.example.com';

  expect(computeCacheVersion(projectRoot)).not.toBe(initialVersion);
});

test('any other environment variable keeps the version', () => {
  const projectRoot = createProject('app');
  const initialVersion = computeCacheVersion(projectRoot);

  process.env.COLUMNS = '120';

  expect(computeCacheVersion(projectRoot)).toBe(initialVersion);
});
