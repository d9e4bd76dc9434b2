import type { ConfigPlugin } from 'expo/config-plugins';

const withPrivateCloud: ConfigPlugin = (config) => config;

export default withPrivateCloud;
