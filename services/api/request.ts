import { INSTALLATION_HEADER, REFUSAL_STATUS, type RefusalReason } from '@crosscheck/shared';
import { z } from 'zod';
import { SECOND, type Instant } from '@/lib/time';
import { ApiFailure } from './failure';

const PATIENCE = 10 * SECOND;

const refusalSchema = z.object({ error: z.enum(Object.keys(REFUSAL_STATUS) as RefusalReason[]) });

export interface Caller {
  token?: string;
  installation?: string;
}

export interface RequestParts extends Caller {
  method?: 'POST' | 'DELETE';
  body?: object;
}

/** Rejects only with an ApiFailure. A reply of the wrong shape, such as a hotel's Wi-Fi page, counts as no connection. */
export async function request<Reply>(
  url: string,
  schema: z.ZodType<Reply>,
  { method, body, token, installation }: RequestParts,
): Promise<{ reply: Reply; serverTime: Instant }> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), PATIENCE);
  try {
    const response = await fetch(url, {
      method,
      signal: abort.signal,
      credentials: 'omit',
      body: body && JSON.stringify(body),
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(installation && { [INSTALLATION_HEADER]: installation }),
      },
    });
    const json: unknown = await response.json();
    if (!response.ok) throw new ApiFailure(refusalSchema.parse(json).error);
    return { reply: schema.parse(json), serverTime: Date.parse(response.headers.get('Date') ?? '') || Date.now() };
  } catch (error) {
    throw error instanceof ApiFailure ? error : new ApiFailure();
  } finally {
    clearTimeout(timer);
  }
}
