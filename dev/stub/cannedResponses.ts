import type * as Api from '../../src/services/generated';
import {
  createPage,
  sampleArea,
  sampleArticle,
  sampleBooking,
  sampleCoupon,
  sampleNotification,
  sampleOwner,
  sampleReview,
  sampleShop,
  sampleStaff,
  sampleVehicle,
  sampleWorkRecord,
} from './samples';
import type { StubRequest } from './StubApi';

/** Returns a responder that answers with `sample` overlaid by the request body. */
function echoBodyOver<Resource extends object>(
  sample: Resource,
): (request: StubRequest) => Resource {
  return ({ body }) => ({ ...sample, ...(body as object) });
}

/** The stub's session token is the user's email. */
function findUser(text: string): Api.User {
  return text.includes(sampleStaff.email) ? sampleStaff : sampleOwner;
}

function getCaller({ headers }: StubRequest): Api.User {
  return findUser(headers.get('Authorization') ?? '');
}

function createSession({ body }: StubRequest): Api.Session {
  const user = findUser((body as Api.SignInRequest).email);
  return { token: user.email, user };
}

const SAMPLE_PHOTO_URL = `/photos/${'1'.repeat(32)}`;

export const cannedResponses = {
  'GET /healthz': { status: 'ok' } satisfies Api.Health,
  'GET /prefectures': createPage<Api.Prefecture>([{ code: '13', name: '東京都', nameEn: 'Tokyo' }]),
  'GET /areas': createPage([sampleArea]),
  'GET /areas/{id}': sampleArea,
  'GET /shops': createPage([sampleShop]),
  'GET /shops/{id}': sampleShop,
  'PUT /shops/{id}': echoBodyOver(sampleShop),
  'GET /shops/{id}/reviews': createPage([sampleReview]),
  'GET /shops/{id}/coupons': createPage([sampleCoupon]),
  'GET /shops/{id}/booking-counts': { new: 1, confirmed: 0 } satisfies Api.BookingCounts,
  'GET /catalog': {
    makes: [
      {
        name: 'Toyota',
        nameJa: 'トヨタ',
        models: [
          { name: 'Prius', nameJa: 'プリウス' },
          { name: 'Aqua', nameJa: 'アクア' },
        ],
      },
      { name: 'Honda', nameJa: 'ホンダ', models: [{ name: 'N-BOX', nameJa: 'N-BOX' }] },
    ],
  } satisfies Api.Catalog,
  'GET /workrecords': createPage([sampleWorkRecord]),
  'POST /workrecords': echoBodyOver(sampleWorkRecord),
  'GET /workrecords/{id}': sampleWorkRecord,
  'PUT /workrecords/{id}': echoBodyOver(sampleWorkRecord),
  'DELETE /workrecords/{id}': undefined,
  'GET /price-statistics': {
    scope: 'nearby',
    recordCount: 37,
    distribution: {
      p25: 18000,
      median: 24500,
      p75: 34000,
      histogram: [3, 9, 13, 8, 4].map((count, index) => ({
        from: index * 10000,
        to: (index + 1) * 10000,
        count,
      })),
    },
  } satisfies Api.PriceStatistics,
  'GET /coupons': createPage([sampleCoupon]),
  'POST /coupons': echoBodyOver(sampleCoupon),
  'GET /coupons/{id}': sampleCoupon,
  'PUT /coupons/{id}': echoBodyOver(sampleCoupon),
  'GET /articles': createPage([sampleArticle]),
  'GET /articles/{id}': sampleArticle,
  'GET /ads': createPage<Api.AdSlot>([]),
  'POST /photos': {
    url: SAMPLE_PHOTO_URL,
    thumbnailUrl: `${SAMPLE_PHOTO_URL}/thumbnail`,
  } satisfies Api.Photo,
  'POST /auth/code': undefined,
  'POST /auth/verify': createSession,
  'DELETE /auth/session': undefined,
  'GET /account': getCaller,
  'PATCH /account': (request: StubRequest) => echoBodyOver(getCaller(request))(request),
  'DELETE /account': undefined,
  'GET /vehicles': createPage([sampleVehicle]),
  'PUT /vehicles/{id}': echoBodyOver(sampleVehicle),
  'DELETE /vehicles/{id}': undefined,
  'GET /reminders': createPage<Api.Reminder>([]),
  'GET /notifications': {
    ...createPage([sampleNotification]),
    unreadCount: 1,
  } satisfies Api.NotificationList,
  'POST /notifications/read': undefined,
  'GET /bookings': createPage([sampleBooking]),
  'POST /bookings': echoBodyOver(sampleBooking),
  'GET /bookings/{id}': sampleBooking,
  'PATCH /bookings/{id}': echoBodyOver(sampleBooking),
  'POST /reviews': echoBodyOver(sampleReview),
  'POST /reports': undefined,
  'GET /hidden-authors': createPage<Api.HiddenAuthor>([]),
  'PUT /hidden-authors/{id}': undefined,
  'DELETE /hidden-authors/{id}': undefined,
};
