import type { reportForm as english } from '../en/reportForm';

export const reportForm: typeof english = {};
