import { UserFacingError } from './errors';

export class MissingDatabaseError extends UserFacingError {
  constructor() {
    super('The list of your receipts is missing, but their images are still here.');
  }
}

export class DamagedDatabaseError extends UserFacingError {
  constructor(options?: ErrorOptions) {
    super('The list of your receipts is damaged, but their images are still here.', options);
  }
}

export class NewerDatabaseError extends UserFacingError {
  constructor() {
    super('Your receipts were saved by a newer version of this app. Update the app to open them.');
  }
}
