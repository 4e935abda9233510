import { z } from 'zod';

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const idSchema = z.string().regex(/^[\w-]{1,200}$/);
export const CODE_PATTERN = /^[A-Z0-9]{5}$/;
