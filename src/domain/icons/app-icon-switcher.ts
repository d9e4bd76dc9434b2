export type AppIconSwitcher = object;
