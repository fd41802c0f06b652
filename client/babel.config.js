module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Rewrites react-native-paper imports so that the bundle omits unused components.
    production: { plugins: ["react-native-paper/babel"] },
  },
};
