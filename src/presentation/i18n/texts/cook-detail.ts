export const cookDetail = {};
