import type {
  PushGateway,
  PushMessage,
  PushPermission,
  Unsubscribe,
} from '../../src/adapters/types';

/** Records registrations and emits messages on demand. */
export class FakePushGateway implements PushGateway {
  readonly platform = 'ios';
  permission: PushPermission = 'undetermined';
  /** How the user answers the permission prompt. */
  promptAnswer: PushPermission = 'granted';
  registrationCount = 0;
  /** The push whose tap launched the app. The first handler receives it. */
  launchMessage?: PushMessage;
  private readonly handlers = new Set<(message: PushMessage) => void>();

  constructor(readonly token: string) {}

  async register(): Promise<string | null> {
    this.registrationCount += 1;
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission === 'granted' ? this.token : null;
  }

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  onMessage(handler: (message: PushMessage) => void): Unsubscribe {
    this.handlers.add(handler);
    if (this.launchMessage) handler(this.launchMessage);
    this.launchMessage = undefined;
    return () => this.handlers.delete(handler);
  }

  emitMessage(message: PushMessage): void {
    this.handlers.forEach((handler) => handler(message));
  }
}
