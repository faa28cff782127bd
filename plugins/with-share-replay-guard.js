const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const SUPER_ON_CREATE_PATTERN = /super\.onCreate\(/;

const GUARD_SOURCE = `    val isLaunchedFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.action == android.content.Intent.ACTION_SEND && (savedInstanceState != null || isLaunchedFromHistory)) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }`;

/**
 * After process death, Android recreates the activity with its original intent, and expo-share-intent reports
 * that intent as a new share. The guard replaces the intent before the library reads it in onCreate.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withShareReplayGuard(config) {
  return withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: GUARD_SOURCE,
      tag: 'share-replay-guard',
      anchor: SUPER_ON_CREATE_PATTERN,
      offset: 0,
      comment: '//',
    }).contents;
    return activityConfig;
  });
};
