import type {
  PushGateway,
  PushMessage,
  PushPermission,
  Unsubscribe,
} from '../../src/adapters/types';
import { FakePushGateway } from './FakePushGateway';
import { DELIVERED_PUSH_IDS_KEY, PUSH_PERMISSION_KEY, PUSH_TOKEN_KEY } from './storageKeys';

const POLL_INTERVAL_MS = 1000;

function readStoredPermission(): PushPermission {
  const value = localStorage.getItem(PUSH_PERMISSION_KEY);
  return value === 'granted' || value === 'denied' ? value : 'undetermined';
}

/** Emits the pushes that the dev server records for its token. Its state survives a reload. */
class PreviewPushGateway extends FakePushGateway {
  private hasDevRoutes = true;

  constructor(
    token: string,
    private readonly apiUrl: string,
  ) {
    super(token);
  }

  override async register(): Promise<string | null> {
    this.permission = readStoredPermission();
    const token = await super.register();
    localStorage.setItem(PUSH_PERMISSION_KEY, this.permission);
    return token;
  }

  override async getPermission(): Promise<PushPermission> {
    return readStoredPermission();
  }

  override onMessage(handler: (message: PushMessage) => void): Unsubscribe {
    const unsubscribe = super.onMessage(handler);
    // A failed poll is covered by the next one.
    const timer = setInterval(() => this.emitNewPushes().catch(() => {}), POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  private async emitNewPushes(): Promise<void> {
    if (!this.hasDevRoutes || !navigator.onLine || readStoredPermission() !== 'granted') return;
    const response = await fetch(`${this.apiUrl}/dev/pushes?token=${this.token}`);
    this.hasDevRoutes = response.status !== 404;
    if (!response.ok) return;

    const { items } = (await response.json()) as { items: Omit<PushMessage, 'wasOpened'>[] };
    const deliveredIds = localStorage.getItem(DELIVERED_PUSH_IDS_KEY)?.split(',') ?? [];
    localStorage.setItem(DELIVERED_PUSH_IDS_KEY, items.map(({ data }) => data.id).join(','));
    for (const { title, body, data } of items.reverse()) {
      if (!deliveredIds.includes(data.id))
        this.emitMessage({ title, body, data, wasOpened: false });
    }
  }
}

export function createPreviewPushGateway(apiUrl: string): PushGateway {
  const token = localStorage.getItem(PUSH_TOKEN_KEY) ?? crypto.randomUUID();
  localStorage.setItem(PUSH_TOKEN_KEY, token);
  return new PreviewPushGateway(token, apiUrl);
}
