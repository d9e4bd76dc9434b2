import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withMainActivity,
  withPlugins,
} from 'expo/config-plugins';

import { DARK_COLORS, LIGHT_COLORS } from '../src/presentation/theme/colors';

const ACCENT_NAME = 'colorAccent';

// A recreated activity receives its first intent again. MainActivity passes no saved state to
// `super.onCreate`, so PendingUrlListener.kt needs this flag to recognize that intent as handled.
const MARK_RESTORED_INTENT = `    if (savedInstanceState != null) {
      intent.addFlags(android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY)
    }`;

const withRestoredIntentFlag: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: MARK_RESTORED_INTENT,
      tag: 'emberlog-restored-intent',
      anchor: /override fun onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });

function createAccentMod(value: string): Parameters<typeof withAndroidColors>[1] {
  return (modConfig) => {
    const color = { name: ACCENT_NAME, value };
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, color);
    return modConfig;
  };
}

const withAccentColors: ConfigPlugin = (config) =>
  withAndroidColorsNight(
    withAndroidColors(config, createAccentMod(LIGHT_COLORS.primary)),
    createAccentMod(DARK_COLORS.primary),
  );

/** The date and time dialogs and the text selection handles are teal in AppCompat's theme. */
const withAccentStyle: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: ACCENT_NAME,
      value: `@color/${ACCENT_NAME}`,
    });
    return modConfig;
  });

const withAndroidActivity: ConfigPlugin = (config) =>
  withPlugins(config, [withRestoredIntentFlag, withAccentColors, withAccentStyle]);

export default withAndroidActivity;
