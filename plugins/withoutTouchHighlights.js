const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const THEME_COLORS = {
  // The overscroll glow before Android 12, which ignores the colour's alpha.
  'android:colorEdgeEffect': '@android:color/black',
  // The ripple around a slider's thumb.
  colorControlHighlight: '@android:color/transparent',
};

function setThemeColors(config) {
  const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
  for (const [name, value] of Object.entries(THEME_COLORS)) {
    config.modResults = assignStylesValue(config.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name,
      value,
    });
  }
  return config;
}

/**
 * Removes the effects that Android draws in the theme's colours, which cannot follow night mode.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutTouchHighlights(config) {
  return withAndroidStyles(config, setThemeColors);
};
