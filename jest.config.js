// Packages that publish only ES modules or untranspiled source.
const transformedPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@siteed',
  '@exodus/bytes',
  '@formatjs',
  '@ark',
  'ark',
  'i18next',
  'react-i18next',
  'jotai',
  'kysely',
  'lucide-react-native',
  'marked',
  'mediabunny',
  'whisper.rn',
  'llama.rn',
];

const sharedOptions = {
  transformIgnorePatterns: [
    `/node_modules/(?!${transformedPackages.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
  setupFilesAfterEnv: ['<rootDir>/test/support/runCleanupsAfterEach.ts'],
};

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testMatch: ['<rootDir>/{src,dev,server,scripts,bench,test}/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/adapters/'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
      },
    ],
  },
};

const phoneProjects = ['ios', 'android'].map((platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
  setupFiles: [
    '<rootDir>/test/support/setUpUiLibraries.js',
    '<rootDir>/test/support/loadTextDecoderAsOnPhone.js',
  ],
  setupFilesAfterEnv: [
    ...sharedOptions.setupFilesAfterEnv,
    '<rootDir>/test/support/configureTestingLibrary.ts',
    '<rootDir>/test/support/failOnConsoleOutput.ts',
  ],
  transform: { '\\.mjs$': require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'] },
}));

module.exports = { testTimeout: 60_000, projects: [nodeProject, ...phoneProjects] };
