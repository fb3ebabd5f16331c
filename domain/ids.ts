import { parse, v5 } from 'uuid';

const NAMESPACE = parse('6f1d0c52-7a43-4c0e-9b1e-5d2c8a7e4f30');

/** An id for a record that a change brings about, the same on every device and on the server. */
export function derivedId(...causes: string[]): string {
  return v5(causes.join('/'), NAMESPACE);
}
