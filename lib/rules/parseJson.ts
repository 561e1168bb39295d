import type { ZodType } from 'zod';

/** Returns undefined if `text` is not JSON or its value does not satisfy `schema`. */
export function parseJson<Output>(schema: ZodType<Output>, text: string): Output | undefined {
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}
