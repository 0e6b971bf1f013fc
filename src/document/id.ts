import { z } from 'zod';

/** Ids become record keys and file names, so they exclude path separators and prototype keys. */
export const idSchema = z
  .string()
  .regex(/^[0-9a-z][0-9a-z-]{0,63}$/)
  .refine((id) => !(id in Object.prototype), 'id must not be a property of Object.prototype');

export type GenerateId = () => string;
