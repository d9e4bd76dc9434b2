export const cookForm = {};
