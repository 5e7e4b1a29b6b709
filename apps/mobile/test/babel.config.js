module.exports = {
  presets: [
    [
      'babel-preset-expo',
      {
        // Jest loads every module again for each test file. This loads a module at its first use.
        lazyImports: () => true,
        // The profile that Metro uses for the phone. The default one transpiles to ES5.
        unstable_transformProfile: 'hermes-stable',
      },
    ],
  ],
};
