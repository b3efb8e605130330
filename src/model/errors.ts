/** An error whose message is written for the app's users and can be shown unchanged. */
export class UserFacingError extends Error {}

export class StorageFullError extends UserFacingError {
  constructor(options?: ErrorOptions) {
    super('Not enough storage', options);
  }
}

export class PermissionDeniedError extends UserFacingError {
  constructor(readonly permission: 'camera' | 'photos') {
    super(permission === 'camera' ? 'Camera access is off' : 'Photo access is off');
  }
}

export function getUserMessage(error: unknown, defaultMessage: string): string {
  return error instanceof UserFacingError ? error.message : defaultMessage;
}
