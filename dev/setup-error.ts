import { StartupError } from '../server/src/setup/startup-errors';

/** A fault in the developer's environment. The one-line message names the setting to change. */
export class SetupError extends StartupError {
  constructor(message: string) {
    super(message);
    this.name = 'SetupError';
    // Test runners print `stack`, and the frames do not help with a wrong setting.
    this.stack = `${this.name}: ${message}`;
  }
}
