import type { ConfigPlugin } from 'expo/config-plugins';

const withAppIcons: ConfigPlugin = (config) => config;

export default withAppIcons;
