const DEBUG_API_URL = 'http://localhost:8787';

function getApiUrl(isRelease) {
  const apiUrl = process.env.PIECEWISE_API_URL;
  if (!isRelease) return apiUrl || DEBUG_API_URL;
  if (URL.canParse(apiUrl) && new URL(apiUrl).protocol === 'https:') return apiUrl;
  throw new Error(`A release build needs PIECEWISE_API_URL set to an https URL, but it is "${apiUrl ?? ''}"`);
}

/** A Babel plugin that replaces `process.env.PIECEWISE_API_URL`, since a phone has no environment. */
const inlineApiUrl = ({ types }, { apiUrl }) => ({
  visitor: {
    MemberExpression(path) {
      if (path.matchesPattern('process.env.PIECEWISE_API_URL')) path.replaceWith(types.stringLiteral(apiUrl));
    },
  },
});

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    [inlineApiUrl, { apiUrl: getApiUrl(api.env('production')) }],
    // Must be last.
    'react-native-worklets/plugin',
  ],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
});
