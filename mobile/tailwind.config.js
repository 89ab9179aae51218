const { tailwindPreset } = require('./theme/tailwindPreset');

module.exports = {
  content: ['./{app,components,features,providers}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset'), tailwindPreset],
};
