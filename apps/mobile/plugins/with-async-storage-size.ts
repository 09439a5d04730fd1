import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

/** Raises AsyncStorage's total size limit on Android, which is 6 MB by default. */
const withAsyncStorageSize: ConfigPlugin<{ sizeMegabytes: number }> = (config, { sizeMegabytes }) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(sizeMegabytes),
    );
    return modConfig;
  });

export default withAsyncStorageSize;
