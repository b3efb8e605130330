const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE = 'override fun onCreate(savedInstanceState: Bundle?) {';
const PATCHED_ON_CREATE = `override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }

  ${ON_CREATE}
    val historyFlag = android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || (intent.flags and historyFlag) != 0) {
      intent.setAction(android.content.Intent.ACTION_MAIN).setDataAndType(null, null)
    }`;

/**
 * Makes each shared file arrive once. Android recreates an activity with the intent that first
 * started it, which would repeat an old file. It then passes the new intent to `onNewIntent`,
 * before JavaScript runs, where `Linking.getInitialURL` finds it only after `setIntent`.
 */
module.exports = function withSingleIntentDelivery(config) {
  return withMainActivity(config, (activityConfig) => {
    const { contents } = activityConfig.modResults;
    if (!contents.includes(ON_CREATE)) throw new Error(`MainActivity.kt has no "${ON_CREATE}"`);
    if (!contents.includes(PATCHED_ON_CREATE)) {
      activityConfig.modResults.contents = contents.replace(ON_CREATE, PATCHED_ON_CREATE);
    }
    return activityConfig;
  });
};
