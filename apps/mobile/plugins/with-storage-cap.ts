import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

// A ceiling, not a reservation. Android's own 6 MB is less than two years of daily watering.
const CAP_MB = 2000;

const withStorageCap: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(CAP_MB),
    );
    return gradle;
  });

export default withStorageCap;
