import mobileConfig from '../mobile/tailwind.config.js';

export default {
  ...mobileConfig,
  // In `media` mode, NativeWind's web runtime throws at start-up. The tokens follow the system either way.
  darkMode: process.env.NATIVEWIND_OS === 'web' ? 'class' : 'media',
  content: mobileConfig.content.map((pattern) => `../mobile/${pattern.slice('./'.length)}`),
};
