import type { alertRules as english } from '../en/alertRules';

export const alertRules: typeof english = {};
