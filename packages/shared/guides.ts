import { z } from 'zod';

export const guidePackSchema = z.object({
  version: z.int().positive(),
  guides: z
    .array(
      z.object({
        city: z.string().min(1),
        airports: z.array(z.string().regex(/^[A-Z]{3}$/)).min(1),
        sections: z.array(z.object({ heading: z.string().min(1), text: z.string().min(1) })).min(1),
      }),
    )
    .min(1),
});

export type GuidePack = z.infer<typeof guidePackSchema>;
