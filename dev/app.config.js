const createReleaseConfig = require('../app.config');

module.exports = (context) => {
  const releaseConfig = createReleaseConfig(context);
  return { ...releaseConfig, platforms: [...releaseConfig.platforms, 'web'] };
};
