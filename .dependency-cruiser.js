// A feature may import the features of earlier tiers only.
const FEATURE_TIERS = [
  ['settings'],
  ['catalog'],
  ['account'],
  ['billing'],
  ['costs'],
  ['watchlist'],
  ['building'],
  ['ar', 'map', 'search', 'profile'],
];

// Within a feature, a layer may import the layers before it only.
const LAYERS = ['domain', 'application', 'hooks', 'components', 'screens'];

const TESTS = '/tests/';

const featureOrderRules = FEATURE_TIERS.map((tier, index) => ({
  name: `feature-order-${tier.join('-')}`,
  from: { path: `^src/features/(${tier.join('|')})/`, pathNot: TESTS },
  to: { path: `^src/features/(${FEATURE_TIERS.slice(index).flat().join('|')})/`, pathNot: '^src/features/$1/' },
}));

const layerOrderRules = LAYERS.slice(0, -1).map((layer, index) => ({
  name: `layer-order-${layer}`,
  from: { path: `^src/features/([^/]+)/${layer}/` },
  to: { path: `^src/features/$1/(${LAYERS.slice(index + 1).join('|')})/` },
}));

module.exports = {
  forbidden: [
    ...featureOrderRules,
    ...layerOrderRules,
    {
      name: 'features-through-index',
      from: { path: '^src/features/([^/]+)/', pathNot: TESTS },
      to: { path: '^src/features/', pathNot: ['^src/features/$1/', '^src/features/[^/]+/index\\.ts$'] },
    },
    {
      name: 'shared-imports-no-feature',
      from: { path: '^src/shared/', pathNot: TESTS },
      to: { path: '^src/(features|app)/' },
    },
    { name: 'features-import-no-app', from: { path: '^src/features/', pathNot: TESTS }, to: { path: '^src/app/' } },
    {
      name: 'native-adapters-in-bootstrap-only',
      from: { path: '^src/', pathNot: ['^src/app/bootstrap/', '/infrastructure/', TESTS] },
      to: { path: '^src/(.*/infrastructure|app/bootstrap|specs)/', dependencyTypesNot: ['type-only'] },
    },
    { name: 'production-imports-no-dev', from: { path: '^(src/|index\\.js)', pathNot: TESTS }, to: { path: '^dev/' } },
    {
      name: 'no-cycles',
      from: { path: '^src/' },
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
  ].map(rule => ({ ...rule, severity: 'error' })),
  options: {
    exclude: 'node_modules',
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
  },
};
