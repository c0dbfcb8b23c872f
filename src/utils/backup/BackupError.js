/** `code` is 'notBackup', 'damaged', 'newerFormat', 'tooLarge' or 'cancelled'. */
export class BackupError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
  }
}
