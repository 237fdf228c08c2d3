import { PUSH_PERMISSION_KEY, SESSION_TOKEN_KEY } from '../../dev/standIns/storageKeys';
import { ApiClient, CHIYODA_AREA_ID } from './ApiClient';
import { API_URL } from './environment';

const OFFLINE_FLAG_KEY = 'e2e.isOffline';

/** Drives the app in one browser page. Locators skip the screens that are hidden under the current one. */
export class Phone {
  constructor(readonly page) {}

  /**
   * Opens `path` as an installed app whose area is already chosen, signed in when `client` is given.
   * `pushPermission` is 'granted' or 'denied'. Without it, the permission is undetermined.
   */
  async launch(path = '/', { client, areaId = CHIYODA_AREA_ID, pushPermission } = {}) {
    const area = await new ApiClient().get(`/areas/${areaId}`);
    const entries = { 'machipit.settings': JSON.stringify({ version: 1, state: { area } }) };
    if (client) {
      entries['machipit.session'] = JSON.stringify({
        version: 1,
        state: { user: client.session.user },
      });
      entries[SESSION_TOKEN_KEY] = client.session.token;
    }
    if (pushPermission) entries[PUSH_PERMISSION_KEY] = pushPermission;
    await this.page.addInitScript((initialEntries) => {
      if (window === window.top && localStorage.length === 0)
        Object.assign(localStorage, initialEntries);
    }, entries);
    await this.page.goto(path);
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getByText(text) {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden=true] *)'));
  }

  /** A sheet mounts below the viewport, where Playwright would scroll to it before it opens. */
  async tapElement(locator) {
    await locator.waitFor();
    await this.page.waitForFunction(() =>
      Array.from(document.querySelectorAll('[role=dialog]')).every(
        (sheet) => sheet.getBoundingClientRect().top < window.innerHeight,
      ),
    );
    await locator.click();
  }

  tapButton(name) {
    return this.tapElement(this.getByRole('button', name).first());
  }

  tapRadio(name) {
    return this.tapElement(this.getByRole('radio', name).last());
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  fillField(name, text) {
    return this.getByRole('textbox', name).or(this.getByRole('searchbox', name)).fill(text);
  }

  answerDialog(buttonName) {
    return this.page.getByRole('alertdialog').getByRole('button', { name: buttonName }).click();
  }

  /** Waits until the stored query cache contains `text`. The app throttles its writes. */
  waitUntilCached(text) {
    return this.page.waitForFunction(
      (expectedText) => localStorage.getItem('machipit.queryCache')?.includes(expectedText),
      text,
    );
  }

  /** Cuts the API off but keeps the bundle reachable, so that a reload acts as an offline restart. */
  async setOffline(isOffline) {
    const overrideOnLine = (key) => {
      Object.defineProperty(navigator, 'onLine', {
        configurable: true,
        get: () => localStorage.getItem(key) !== 'true',
      });
    };
    await this.page.addInitScript(overrideOnLine, OFFLINE_FLAG_KEY);
    await this.page.evaluate(overrideOnLine, OFFLINE_FLAG_KEY);
    // A phone keeps the photos that it has shown in its image cache.
    const apiPattern = new RegExp(`^${API_URL}/(?!photos/)`);
    await (isOffline
      ? this.page.route(apiPattern, (route) => route.abort())
      : this.page.unroute(apiPattern));
    await this.page.evaluate(
      ([key, value]) => {
        localStorage.setItem(key, String(value));
        window.dispatchEvent(new Event(value ? 'offline' : 'online'));
      },
      [OFFLINE_FLAG_KEY, isOffline],
    );
  }

  /** Replaces the answers to one API path: 'hang', 'fail', or a JSON body. */
  interceptApi(path, outcome) {
    return this.page.route(
      (url) => url.origin === API_URL && url.pathname === path,
      async (route) => {
        if (outcome !== 'hang')
          await route.fulfill(outcome === 'fail' ? { status: 500 } : { json: outcome });
      },
    );
  }
}
