module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Marks each of the 2,900 modules by assignment, which is shorter than `Object.defineProperty`.
    assumptions: { enumerableModuleMeta: true },
    // Leaves out the Paper components that the app does not import.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
