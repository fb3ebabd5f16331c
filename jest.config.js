// Packages that ship source or ES modules, which Jest has to compile.
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  'standard-navigation',
  'color',
  'uuid',
];

const SOURCE = '\\.[jt]sx?$';
const babelOptions = (platform) => require(`jest-expo/${platform}/jest-preset`).transform[SOURCE][1];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
  transform: { [SOURCE]: ['<rootDir>/test/phone/support/compileOnce.js', babelOptions(platform)] },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`, '/@react-native/babel-preset/'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // A file's first render compiles most of React Native when the cache is cold.
  testTimeout: 600_000,
  // Two workers would each compile the same files.
  maxWorkers: 1,
};
