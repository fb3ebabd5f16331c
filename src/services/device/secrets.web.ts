import type { Secrets } from '../Services';

/** A browser's only safe place is an HttpOnly cookie, which the server sets. */
export const secrets: Secrets | null = null;
