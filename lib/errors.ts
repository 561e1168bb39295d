export type ErrorCode =
  | 'invalid_input'
  | 'invalid_file'
  | 'invalid_state'
  | 'duplicate'
  | 'in_use'
  | 'limit_exceeded'
  | 'not_found'
  | 'read_only'
  | 'storage_full'
  | 'timeout'
  | 'unsupported_version';

/** An expected failure. `message` is written for the user and is shown as it is. */
export class AppError extends Error {
  readonly errorCode: ErrorCode;

  constructor(errorCode: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.errorCode = errorCode;
  }
}

/** A rejected input. A form shows `message` beside the field named `fieldName`. */
export class ValidationError extends AppError {
  readonly fieldName: string;

  constructor(fieldName: string, message: string, errorCode: ErrorCode = 'invalid_input') {
    super(errorCode, message);
    this.name = 'ValidationError';
    this.fieldName = fieldName;
  }
}

/** The user dismissed a prompt that the operation needed. Nothing is shown for it. */
export class CanceledError extends Error {
  constructor() {
    super('The user canceled the operation');
    this.name = 'CanceledError';
  }
}

/** Returns text that is safe to show: the message of an unexpected exception never is. */
export function getUserMessage(error: unknown): string {
  return error instanceof AppError ? error.message : 'Something went wrong. Try again.';
}

/** Returns `record`, or throws `not_found` naming the `recordName` ("device") for the user. */
export function requireRecord<T>(record: T | undefined, recordName: string): T {
  if (record === undefined) {
    throw new AppError('not_found', `This ${recordName} no longer exists.`);
  }
  return record;
}
