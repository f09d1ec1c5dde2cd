module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Leaves out the Paper components that the app does not import.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
