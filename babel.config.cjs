// Only Jest reads this file. Metro applies babel-preset-expo by default.
module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['dynamic-import-node'],
};
