import type {
  Area,
  Article,
  Booking,
  CarName,
  Coupon,
  Notification,
  Review,
  Shop,
  User,
  Vehicle,
  WorkRecord,
} from '../../src/services/generated';

/** The samples' dates are relative to this instant: Saturday 2027-01-09, 10:00 in Japan. */
export const SAMPLE_TIME = '2027-01-09T01:00:00Z';

export function createPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
): { items: Item[]; nextCursor: string | null; totalCount: number } {
  return { items, nextCursor, totalCount: items.length };
}

export const sampleArea: Area = {
  id: '13101',
  prefecture: '東京都',
  prefectureEn: 'Tokyo',
  city: '千代田区',
  cityEn: 'Chiyoda-ku',
  cityKana: 'チヨダク',
  lat: 35.694003,
  lng: 139.753634,
};

export const sampleShop: Shop = {
  id: '1',
  name: 'Kanda Motors',
  phone: '03-0000-0001',
  address: 'Uchikanda, Chiyoda-ku, Tokyo',
  lat: 35.6917,
  lng: 139.7666,
  purposes: ['inspection', 'oil_change', 'parts_install', 'repair'],
  partCategories: ['tires_wheels'],
  repairTypes: ['scratch_dent'],
  ratingAvg: 4.8,
  reviewCount: 126,
  acceptsBookings: true,
  hours: '',
  weeklyHours: [0, 1, 2, 4, 5, 6].map((weekday) => ({ weekday, opens: '09:00', closes: '19:00' })),
  closedDates: [],
  photoUrls: [],
};

const prius: CarName = { make: 'Toyota', model: 'Prius', makeJa: 'トヨタ', modelJa: 'プリウス' };

export const sampleWorkRecord: WorkRecord = {
  ...prius,
  id: '11',
  shopId: sampleShop.id,
  shop: sampleShop,
  layout: 'full',
  title: 'Rear bumper scratch repaired',
  category: 'scratch_dent',
  description: 'We filled, sanded and blended the paint.',
  partsCost: 12000,
  laborCost: 8000,
  photoUrls: [],
  performedOn: '2027-01-05',
  publishedAt: '2027-01-05T09:00:00Z',
};

export const sampleCoupon: Coupon = {
  id: '21',
  shopId: sampleShop.id,
  shop: sampleShop,
  purpose: 'inspection',
  title: 'Early inspection deal',
  terms: 'One coupon per visit.',
  discountType: 'amount',
  value: 5000,
  code: 'SHAKEN5000',
  validFrom: '2027-01-04',
  validTo: '2027-03-31',
  active: true,
};

export const sampleArticle: Article = {
  id: '31',
  title: 'What an inspection costs',
  summary: 'The fixed fees, and the part you can compare.',
  language: 'en',
  readingMinutes: 3,
  publishedAt: SAMPLE_TIME,
  body: '<p>Statutory fees are the same at every shop.</p>',
};

export const sampleOwner: User = {
  id: '41',
  email: 'owner@example.com',
  role: 'owner',
  displayName: 'Demo Owner',
  phone: '090-0000-0001',
  language: 'en',
  defaultAreaId: sampleArea.id,
  remindersEnabled: true,
  reminderLeadDays: [60, 30, 7],
  createdAt: SAMPLE_TIME,
};

export const sampleStaff: User = {
  ...sampleOwner,
  id: '42',
  email: 'staff@example.com',
  displayName: 'Demo Staff',
  role: 'shop_staff',
  shopId: sampleShop.id,
};

export const sampleVehicle: Vehicle = {
  ...prius,
  id: '7b0c7c1e-8f5a-4c57-9d0e-3f1a2b3c4d5e',
  userId: sampleOwner.id,
  year: 2020,
  plate: '品川 300 さ 12-34',
  inspectionDue: '2027-02-20',
  inspectionWindowStart: '2026-12-20',
};

export const sampleBooking: Booking = {
  id: '51',
  userId: sampleOwner.id,
  shopId: sampleShop.id,
  shop: sampleShop,
  vehicleId: sampleVehicle.id,
  vehicle: sampleVehicle,
  service: 'inspection',
  preferredSlots: ['2027-01-16T01:00:00Z', '2027-01-17T05:00:00Z', '2027-01-23T00:30:00Z'],
  note: 'The brakes squeak on cold mornings.',
  contactName: sampleOwner.displayName,
  contactPhone: sampleOwner.phone,
  status: 'requested',
  isPast: false,
  createdAt: '2027-01-08T11:14:00Z',
  updatedAt: '2027-01-08T11:14:00Z',
};

export const sampleReview: Review = {
  id: '61',
  shopId: sampleShop.id,
  userId: '43',
  authorName: 'Prius commuter',
  service: 'inspection',
  rating: 5,
  text: 'Clear estimate, and ready the same day.',
  createdAt: '2026-12-20T03:00:00Z',
};

export const sampleNotification: Notification = {
  id: '71',
  kind: 'booking_confirmed',
  bookingId: sampleBooking.id,
  title: 'Booking confirmed',
  body: 'Kanda Motors expects you on Sun, Jan 17, 14:00.',
  read: false,
  createdAt: '2027-01-09T00:05:00Z',
};
