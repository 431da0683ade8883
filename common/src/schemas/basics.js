import { z } from 'zod';

export const idSchema = z.uuid();
export const idParamsSchema = z.object({ id: idSchema });
export const instantSchema = z.string().meta({ format: 'date-time' });
export const eurosSchema = z.number().nonnegative();
export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);
export const pointSchema = z.object({ lat: latSchema, lng: lngSchema });
export const errorSchema = z.object({ code: z.string(), message: z.string() });

/** Text that a person typed. NUL is refused because PostgreSQL cannot store it. */
export const typedText = (maxLength) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'Must not contain a NUL character');
