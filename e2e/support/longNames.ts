import { API_URL } from './environment';

const SUFFIX_BY_FIELD = {
  name: ' Automobile Maintenance Center 本店',
  title: ', with a courtesy car and a full check',
  address: ', Second Floor of the East Annex Building',
  model: ' Custom Hybrid Turbo 4WD',
  displayName: ' of the Northern Touring Club',
  contactName: ' of the Northern Touring Club',
  authorName: ' of the Northern Touring Club',
};

/** Lengthens the names in every API read, to show how layouts cope. */
export function lengthenNames(page) {
  return page.route(new RegExp(`^${API_URL}/(?!photos|dev|catalog|prefectures)`), async (route) => {
    if (route.request().method() !== 'GET') return route.fallback();
    const response = await route.fetch();
    if (!response.ok()) return route.fulfill({ response });
    const json = JSON.parse(await response.text(), (field, value) =>
      value && field in SUFFIX_BY_FIELD ? value + SUFFIX_BY_FIELD[field] : value,
    );
    await route.fulfill({ response, json });
  });
}
