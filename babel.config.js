module.exports = {
  presets: ['babel-preset-expo'],
  // Drizzle's migrations are imported as text.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
