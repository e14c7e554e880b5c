import * as v from 'valibot';

export const userSchema = v.object({
  id: v.string(),
  email: v.nullish(v.string(), ''),
  role: v.fallback(v.picklist(['resident', 'editor', 'dispatcher']), 'resident'),
  departmentId: v.nullable(v.string()),
});

export type User = v.InferOutput<typeof userSchema>;
