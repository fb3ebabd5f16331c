import * as v from 'valibot';
import { ENTITIES } from '../../domain/records';
import { ROLES } from '../../domain/vocabulary';

const seq = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const cursorSchema = v.pipe(
  v.string(),
  v.transform((text) => Buffer.from(text, 'base64url').toString()),
  v.parseJson(),
  v.object({
    seq,
    mark: v.string(),
    role: v.picklist(ROLES),
    /** Part of the way through what was written after commit `since`: the last record that was sent. */
    page: v.optional(v.object({ since: seq, entity: v.picklist(ENTITIES), seq, id: v.string() })),
  }),
);

/** The commit that a device is up to, or will be after its last page. It grants nothing, so it is not signed. */
export type Cursor = v.InferOutput<typeof cursorSchema>;

export function readCursor(text: unknown): Cursor | null {
  const { success, output } = v.safeParse(cursorSchema, text);
  return success ? output : null;
}

export function writeCursor({ seq, mark, role, page }: Cursor): string {
  return Buffer.from(JSON.stringify({ seq, mark, role, page })).toString('base64url');
}
