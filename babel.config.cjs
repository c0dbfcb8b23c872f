module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // metro.config.cjs sets and checks this variable.
    ['transform-inline-environment-variables', { include: ['PIECEWISE_API_URL'] }],
    // Must be last.
    'react-native-worklets/plugin',
  ],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
