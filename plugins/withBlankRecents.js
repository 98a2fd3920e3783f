const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

/**
 * Android pictures the app for its switcher before the lock's cover can be drawn, and shows that picture again as the
 * app returns. From Android 13 an activity can decline it, without also forbidding the user's own screenshots.
 */
module.exports = function withBlankRecents(config) {
  return withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: '    if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)',
      anchor: /super\.onCreate\(/,
      offset: 1,
      tag: 'blank-recents',
      comment: '    //',
    }).contents;
    return mod;
  });
};
