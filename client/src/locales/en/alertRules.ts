export const alertRules = {};
