import { createHash, randomBytes, randomInt, scrypt } from 'node:crypto';

export function newCode(): string {
  return String(randomInt(100_000_000)).padStart(8, '0');
}

/** Slow on purpose: with a fast hash, whoever reads the table could try every code before it expired. */
export function hashCode(email: string, code: string): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(code, email, 32, { cost: 1024 }, (error, hash) => (error ? reject(error) : resolve(hash)));
  });
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
