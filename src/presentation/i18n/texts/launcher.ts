export const launcher = {};
