module.exports = {
  presets: ['babel-preset-expo'],
  // Only parts marked 'use memo' are compiled. The forms must not be: they read react-hook-form's state in place.
  plugins: [['babel-plugin-react-compiler', { compilationMode: 'annotation', panicThreshold: 'all_errors' }]],
};
