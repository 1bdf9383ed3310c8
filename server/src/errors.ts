type ErrorDetails = Record<string, unknown>;

/** An error that is sent to the caller as `{error: {code, message, details}}`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}

export class UnauthorizedError extends ApiError {
  constructor(message: string) {
    super(401, 'unauthorized', message);
  }
}

export class ForbiddenError extends ApiError {
  constructor(message: string, details?: ErrorDetails) {
    super(403, 'forbidden', message, details);
  }
}

export class AccountDisabledError extends ApiError {
  constructor() {
    super(403, 'account_disabled', 'Your account is disabled');
  }
}

export class NotFoundError extends ApiError {
  constructor(entityName: string, id: string) {
    super(404, 'not_found', `${entityName} ${JSON.stringify(id)} was not found`);
  }
}

export class ConflictError extends ApiError {
  constructor(message: string, details?: ErrorDetails) {
    super(409, 'conflict', message, details);
  }
}

export class PayloadTooLargeError extends ApiError {
  constructor(message: string, details?: ErrorDetails) {
    super(413, 'payload_too_large', message, details);
  }
}

export class UnsupportedMediaTypeError extends ApiError {
  constructor(message: string, details?: ErrorDetails) {
    super(415, 'unsupported_media_type', message, details);
  }
}

/** `details` holds `field` and `value` when one field is the cause. */
export class ValidationError extends ApiError {
  constructor(message: string, details?: ErrorDetails) {
    super(422, 'invalid_input', message, details);
  }
}

export class TooManyRequestsError extends ApiError {
  constructor(message: string, details?: ErrorDetails) {
    super(429, 'too_many_requests', message, details);
  }
}

export class InternalError extends ApiError {
  constructor() {
    super(500, 'internal_error', 'The request failed; the server log has the cause');
  }
}

export class ServiceUnavailableError extends ApiError {
  constructor(message: string, details?: ErrorDetails) {
    super(503, 'service_unavailable', message, details);
  }
}
