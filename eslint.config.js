const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const DEV_IMPORTS = { group: ['@/dev/*', '**/dev/*'], message: 'Only tests may import dev/.' };
const UI_LAYERS = ['app', 'components', 'contexts', 'hooks'];
const WORKFLOW_LAYERS = ['practice', 'sync'];
const FRAMEWORK_IMPORTS = {
  regex: '^(react|react-native.*|@react-native.*|expo|expo[-/].*|@expo/.*)$',
  message: 'This layer is plain TypeScript.',
};

/** Forbids `layers` to import dev/, any of `higherLayers`, or any of `otherPatterns`. */
function restrictImports(layers, higherLayers, ...otherPatterns) {
  const layerPatterns = higherLayers.map((layer) => ({
    group: [`@/${layer}/*`],
    message: `${layer}/ is a higher layer.`,
  }));
  return {
    files: layers.map((layer) => `${layer}/**`),
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, ...layerPatterns, ...otherPatterns] },
      ],
    },
  };
}

const LAYERS_ABOVE_REFLECTION = [...UI_LAYERS, ...WORKFLOW_LAYERS, 'storage', 'api', 'platform'];

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'test-results/', 'api/schema.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'e2e/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['index.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  restrictImports(['app', 'constants', 'modules'], []),
  restrictImports(['components', 'contexts', 'hooks'], ['app']),
  restrictImports(['platform'], [...UI_LAYERS, ...WORKFLOW_LAYERS]),
  restrictImports(WORKFLOW_LAYERS, UI_LAYERS, FRAMEWORK_IMPORTS),
  restrictImports(['storage', 'api'], [...UI_LAYERS, ...WORKFLOW_LAYERS], FRAMEWORK_IMPORTS),
  restrictImports(['reflection'], LAYERS_ABOVE_REFLECTION, FRAMEWORK_IMPORTS),
  restrictImports(['analysis'], [...LAYERS_ABOVE_REFLECTION, 'reflection'], FRAMEWORK_IMPORTS),
]);
