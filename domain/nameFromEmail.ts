import { LIMITS } from './limits';

/** "ama.mensah@mine.example" is "Ama Mensah" until they say otherwise. */
export function nameFromEmail(email: string): string {
  const words = email.slice(0, email.lastIndexOf('@')).match(/[^._+-]+/g) ?? ['Unnamed'];
  return words
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ')
    .slice(0, LIMITS.nameLength);
}
