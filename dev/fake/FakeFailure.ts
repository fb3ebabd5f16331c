import * as v from 'valibot';

/** A request that the fake server turns down, as the real one would. */
export class FakeFailure extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export function parsed<S extends v.GenericSchema>(schema: S, input: unknown): v.InferOutput<S> {
  const result = v.safeParse(schema, input);
  if (!result.success) throw new FakeFailure(400, 'invalid', result.issues[0].message);
  return result.output;
}
