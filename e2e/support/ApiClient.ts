import { randomUUID } from 'node:crypto';

import { API_URL } from './environment';

export const CHIYODA_AREA_ID = '13101';

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

/** Calls the real API, to prepare and inspect what a test does through the screens. */
export class ApiClient {
  constructor(
    readonly session = undefined,
    readonly baseUrl = API_URL,
  ) {}

  /** Signs in with the emailed code. Without `email`, it creates a new owner. */
  static async signIn(email = createUniqueEmail(), baseUrl = API_URL) {
    const guest = new ApiClient(undefined, baseUrl);
    await guest.send('POST', '/auth/code', { email });
    const code = await guest.readSignInCode(email);
    return new ApiClient(await guest.send('POST', '/auth/verify', { email, code }), baseUrl);
  }

  /** Returns the shared session of 'owner' or 'staff'. Tests must not change the owner's demo data. */
  static forTestLogin(role) {
    return new ApiClient(JSON.parse(process.env.E2E_SESSIONS)[role]);
  }

  async send(method, path, body) {
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(this.session && { Authorization: `Bearer ${this.session.token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  get(path) {
    return this.send('GET', path);
  }

  async readSignInCode(email) {
    const { items } = await this.get(`/dev/mail?to=${encodeURIComponent(email)}`);
    return items[0].body.match(/\d{6}/)[0];
  }

  /** Sends a GET request with `query` and the position of Chiyoda-ku. */
  async getNearChiyoda(path, query = {}) {
    const { lat, lng } = await this.get(`/areas/${CHIYODA_AREA_ID}`);
    return this.get(`${path}?${new URLSearchParams({ lat, lng, ...query })}`);
  }

  /** Returns the first page of a search, such as '/shops', around Chiyoda-ku. */
  async searchNearChiyoda(path, query = {}) {
    return (await this.getNearChiyoda(path, query)).items;
  }
}
