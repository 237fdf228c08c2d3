import { defineMessages } from '../../defineMessages';

const CC_BY_LINK = { label: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };
const OPENSTREETMAP_LINK = {
  label: 'OpenStreetMap',
  url: 'https://www.openstreetmap.org/copyright',
};

export const credits = defineMessages({
  en: {
    title: 'Data credits',
    intro: 'Machipit is built on data and design that others have published.',
    sections: {
      areas: {
        heading: 'Areas',
        body: "City names and positions are adapted from the Address Base Registry of Japan's Digital Agency, licensed under CC BY 4.0.",
        link: CC_BY_LINK,
      },
      postalCodes: { heading: 'Postal codes', body: "Adapted from Japan Post's postal code data." },
      maps: {
        heading: 'Maps',
        body: '© Mapbox. Map data © OpenStreetMap contributors, available under the Open Database License.',
        link: OPENSTREETMAP_LINK,
      },
      design: {
        heading: 'Typeface and icons',
        body: 'Inter (SIL Open Font License 1.1), Ionicons (MIT License) and Material Design Icons (Apache License 2.0).',
      },
    },
  },
  ja: {
    title: 'データの出典',
    intro: 'マチピットは、次の公開データや素材を利用しています。',
    sections: {
      areas: {
        heading: 'エリア',
        body: '市区町村の名称と位置は、デジタル庁「アドレス・ベース・レジストリ」（CC BY 4.0）を加工して作成しています。',
        link: CC_BY_LINK,
      },
      postalCodes: {
        heading: '郵便番号',
        body: '日本郵便の郵便番号データを加工して作成しています。',
      },
      maps: {
        heading: '地図',
        body: '© Mapbox。地図データは © OpenStreetMap contributors（Open Database License）です。',
        link: OPENSTREETMAP_LINK,
      },
      design: {
        heading: '書体とアイコン',
        body: 'Inter（SIL Open Font License 1.1）、Ionicons（MIT License）、Material Design Icons（Apache License 2.0）を使用しています。',
      },
    },
  },
});
