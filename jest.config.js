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

function createProject({ platform, ...overrides }) {
  return {
    preset: `jest-expo/${platform}`,
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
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
  });
}

module.exports = {
  // The first render of a test file loads the whole route tree.
  testTimeout: 120_000,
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
