import { z } from 'zod';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  detail: z.string().nullish(),
  fieldErrors: z.record(z.string(), z.array(z.string())).nullish(),
});

const TRANSPORT_MESSAGES = {
  unreachable: 'Lightstack can’t reach its server. Check your connection and try again.',
  timeout: 'The server took too long to answer. Try again in a moment.',
  malformed_response: 'The server sent a reply that Lightstack can’t read. Try again in a moment.',
};

type ApiErrorFields = z.infer<typeof errorBodySchema> & { status: number | null };

/** A failed API call. `message` is for the user; `status` is null when no response arrived. */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number | null;
  readonly detail: string | null;
  readonly fieldErrors: Record<string, string[]>;

  constructor({ code, message, status, detail, fieldErrors }: ApiErrorFields) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.detail = detail ?? null;
    this.fieldErrors = fieldErrors ?? {};
  }
}

export function createTransportError(
  code: keyof typeof TRANSPORT_MESSAGES,
  status: number | null = null,
): ApiError {
  return new ApiError({ code, message: TRANSPORT_MESSAGES[code], status });
}

/** Converts an error response. `body` may be anything, such as a proxy's HTML page. */
export function parseApiError(status: number, body: unknown): ApiError {
  const result = errorBodySchema.safeParse(body);
  if (!result.success) return createTransportError('malformed_response', status);
  return new ApiError({ ...result.data, status });
}

export function isNetworkError(error: unknown): boolean {
  return error instanceof ApiError && (error.code === 'unreachable' || error.code === 'timeout');
}

export function isSignInError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_found';
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}
