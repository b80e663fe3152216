module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:@typescript-eslint/recommended', 'prettier'],
  ignorePatterns: ['/android', '/ios', '/server', '/e2e/results', '*.generated.ts'],
  rules: {
    'react-native/no-inline-styles': 'error',
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        name: 'lucide-react-native',
        message: 'Import lucide-react-native/icons/<name>: the barrel adds 2,500 modules.',
        allowTypeImports: true,
      },
    ],
  },
  overrides: [
    {
      files: ['*.js'],
      env: { node: true },
      rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      parserOptions: { project: ['./tsconfig.json', './tsconfig.node.json'] },
      rules: {
        'no-void': ['error', { allowAsStatement: true }],
        '@typescript-eslint/no-floating-promises': 'error',
        '@typescript-eslint/naming-convention': [
          'error',
          { selector: 'typeLike', format: ['PascalCase'] },
          { selector: 'interface', format: ['PascalCase'], custom: { regex: '^I[A-Z]', match: false } },
          { selector: 'variable', modifiers: ['destructured'], types: ['boolean'], format: null },
          { selector: 'variable', types: ['boolean'], format: ['PascalCase'], prefix: ['is', 'has', 'should'] },
        ],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['**/tests/**'],
      rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
    },
  ],
};
