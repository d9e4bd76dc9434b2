import type { ConfigPlugin } from 'expo/config-plugins';

const withMinimalPermissions: ConfigPlugin = (config) => config;

export default withMinimalPermissions;
