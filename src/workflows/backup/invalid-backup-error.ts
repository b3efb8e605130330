import { UserFacingError } from '../../model/errors';

const MESSAGE_BY_REASON = {
  foreign: "This file isn't a backup made by this app. Backups are named receipts-backup_DATE.zip.",
  export:
    "This file is an export, not a backup, so it can't be restored. Backups are named receipts-backup_DATE.zip.",
  newer: 'This backup was made by a newer version of this app. Update the app to restore it.',
  truncated:
    'This ZIP file is incomplete or damaged. It may not have finished copying or downloading.',
  unreadable: "This ZIP file couldn't be unpacked. It is damaged or protected by a password.",
  unsafe: "This ZIP file has entries that point outside its own folder, so it wasn't opened.",
  oversized:
    'This ZIP file is too large. A backup can hold up to 2,000,000 files of 100 MB each, and 500 GB in all.',
  multiple: 'This ZIP file holds more than one backup. Zip each one on its own.',
  incomplete: 'A file is missing from this backup',
  altered: 'This backup was changed or damaged after it was made',
};

export class InvalidBackupError extends UserFacingError {
  /** `path` names the file inside the backup, for the reasons `incomplete` and `altered`. */
  constructor(
    reason: keyof typeof MESSAGE_BY_REASON,
    { path, cause }: { path?: string; cause?: unknown } = {},
  ) {
    const message = MESSAGE_BY_REASON[reason];
    super(path === undefined ? message : `${message} (${path}).`, { cause });
  }
}
