export const reportForm = {};
