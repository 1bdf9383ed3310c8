import type { container as english } from '../en/container';

export const container: typeof english = {};
