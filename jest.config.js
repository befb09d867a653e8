const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.tsx'],
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify/flash-list|lucide-react-native|standard-navigation))',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
  maxWorkers: '100%',
};
