import { z } from 'zod';

const apiBaseUrlSchema = z.url({ protocol: /^https?$/ });

export function parseApiBaseUrl(value: string | undefined): string {
  const result = apiBaseUrlSchema.safeParse(value);
  if (!result.success) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http or https URL, received "${value ?? ''}"`);
  }
  return result.data.replace(/\/+$/, '');
}
