export type LinkSource = object;
