import { type ConfigPlugin, withGradleProperties, withInfoPlist } from 'expo/config-plugins';

const DATABASE_SIZE_KEY = 'AsyncStorage_db_size_in_MB';
const DATABASE_SIZE_MB = 512;

/** By default AsyncStorage holds 6 MB on Android and is left out of device backups on iOS. */
const withDurableStorage: ConfigPlugin = (config) => {
  const androidConfig = withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter((item) => !('key' in item) || item.key !== DATABASE_SIZE_KEY),
      { type: 'property', key: DATABASE_SIZE_KEY, value: String(DATABASE_SIZE_MB) },
    ];
    return modConfig;
  });
  return withInfoPlist(androidConfig, (modConfig) => {
    modConfig.modResults['RCTAsyncStorageExcludeFromBackup'] = false;
    return modConfig;
  });
};

export default withDurableStorage;
