// Bundle Mode runs the solver as bytecode on its own thread. It needs Metro, so Jest goes without.
const bundleModeOptions = {
  bundleMode: true,
  strictGlobal: true,
  importForwarding: { relativePaths: ['src/services/device/solverThread.ts'] },
};

module.exports = api => {
  const isMetro = api.caller(caller => caller?.name === 'metro');
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // zod uses `export * as`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      // Metro handles `import()` itself. Jest needs it turned into `require`.
      ...(isMetro ? [] : ['@babel/plugin-transform-dynamic-import']),
      ['react-native-worklets/plugin', isMetro ? bundleModeOptions : {}],
    ],
  };
};
