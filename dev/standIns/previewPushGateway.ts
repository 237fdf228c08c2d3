import type { PushGateway } from '../../src/adapters/types';
import { FakePushGateway } from './FakePushGateway';

export function createPreviewPushGateway(_apiUrl: string): PushGateway {
  return new FakePushGateway(crypto.randomUUID());
}
