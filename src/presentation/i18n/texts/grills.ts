export const grills = {};
