const NATIVE_LIBRARIES = [
  '@bam.tech/*',
  '@react-native-documents/*',
  '@react-native-ml-kit/*',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-nitro-*',
  'react-native-vision-camera',
  '**/services/native/*',
];
const INTERFACE_IMPORTS = [
  'react',
  'react-native',
  'react-native-*',
  '*i18next',
  '**/i18n/*',
];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'src/ makes no network calls.';

/** Each layer may import only the layers that follow it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'scanning',
  'data',
  'services',
  'modules',
];
const REACT_FREE_LAYERS = ['store', 'scanning', 'data', 'modules'];

function restrictImports(files, group) {
  const patterns = [
    { group: ['**/dev/*', '**/test/*', '**/benchmarks/*', ...group] },
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const layerOverrides = LAYERS.map((layer, index) =>
  restrictImports(
    [`src/${layer}/**`],
    [
      ...NATIVE_LIBRARIES,
      ...LAYERS.slice(0, index).map(upperLayer => `**/${upperLayer}/*`),
      ...(REACT_FREE_LAYERS.includes(layer) ? INTERFACE_IMPORTS : []),
    ],
  ),
);

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['build', 'coverage', 'test-results', '!.*.js'],
  env: { es2022: true },
  settings: { 'import/ignore': ['node_modules'] },
  overrides: [
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
      rules: { 'no-undef': 'off' },
    },
    {
      files: ['src/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'react-native/no-color-literals': 'error',
        'no-restricted-globals': [
          'error',
          ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...[...NETWORK_GLOBALS, 'sendBeacon', 'openURL'].map(property => ({
            property,
            message: NETWORK_MESSAGE,
          })),
        ],
      },
    },
    restrictImports(['src/**'], NATIVE_LIBRARIES),
    ...layerOverrides,
    restrictImports(
      ['src/services/native/**'],
      LAYERS.slice(0, LAYERS.indexOf('services')).map(layer => `**/${layer}/*`),
    ),
  ],
};
