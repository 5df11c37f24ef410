import { AndroidConfig, withAndroidColorsNight, type ConfigPlugin } from 'expo/config-plugins';

/** The colour resource that expo-system-ui assigns to `android:windowBackground`. */
const WINDOW_BACKGROUND_RESOURCE = 'activityBackground';

/** Expo's `backgroundColor` has no dark variant, so a light window would show behind the app in dark mode. */
const withAndroidDarkBackground: ConfigPlugin<{ backgroundColor: string }> = (config, { backgroundColor }) =>
  withAndroidColorsNight(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: WINDOW_BACKGROUND_RESOURCE,
      value: backgroundColor,
    });
    return modConfig;
  });

export default withAndroidDarkBackground;
