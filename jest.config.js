const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'tamagui',
  '@tamagui',
  'burnt',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

function createProject({ platform, babelOptions, ...overrides }) {
  return {
    preset: `jest-expo/${platform}`,
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
          ...babelOptions,
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    ...overrides,
  };
}

function createComponentProject(platform) {
  return createProject({
    platform,
    displayName: platform,
    testMatch: ['<rootDir>/test/components/**/*.test.tsx'],
    babelOptions: { plugins: [require.resolve('./test/support/require-context-plugin.js')] },
    setupFilesAfterEnv: ['<rootDir>/test/support/component-setup.ts'],
    moduleNameMapper: {
      // Metro loads this source. In the compiled copy, Babel does not recognize the worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  });
}

module.exports = {
  // The first render of a test file loads the whole route tree.
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  projects: [
    createProject({
      platform: 'ios',
      displayName: 'unit',
      testMatch: ['<rootDir>/{mobile/src,dev/src,test/bluetooth}/**/*.test.ts'],
    }),
    createComponentProject('ios'),
    createComponentProject('android'),
  ],
};
