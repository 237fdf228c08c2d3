package contract_test

import (
	"path"

	"machipit/server/internal/booking"
	"machipit/server/test/testserver"
)

type object = testserver.Object

var (
	vehicleBody = object{"make": "Toyota", "model": "Prius", "year": 2020, "plate": privateMarker, "inspectionDue": "2027-09-30"}
	couponBody  = object{
		"purpose": "inspection", "title": "Spring deal", "terms": "", "discountType": "amount", "value": 3000,
		"code": "SPRING", "validFrom": "2027-03-01", "validTo": "2027-03-31", "active": true,
	}
)

// buildValidRequests returns requests that succeed for their sender. A key is an operationId,
// optionally followed by a space and the name of a variant.
func (s scenario) buildValidRequests() map[string]request {
	guest, owner, staff := s.AsGuest(), s.asOwner, s.asStaff
	lat, lng := s.shop.Lat, s.shop.Lng
	shopID, bookingID, vehicleID := object{"id": s.shop.ID}, object{"id": s.bookingID}, object{"id": s.vehicle.ID}
	couponID, recordID := object{"id": s.CreateCoupon(s.shop).ID}, object{"id": s.CreateWorkRecord(s.shop).ID}
	photoID, authorID := object{"id": path.Base(s.photoURL)}, object{"id": s.hiddenAuthorID}

	return map[string]request{
		"getHealth":                 {sender: guest},
		"listPrefectures":           {sender: guest},
		"listAreas":                 {sender: guest, parameters: object{"postalCode": "1000001"}},
		"listAreas by position":     {sender: guest, parameters: object{"lat": lat, "lng": lng}},
		"getArea":                   {sender: guest, parameters: object{"id": "13101"}},
		"getCatalog":                {sender: guest},
		"searchShops":               {sender: guest, parameters: object{"lat": lat, "lng": lng}},
		"searchShops by rating":     {sender: guest, parameters: object{"lat": lat, "lng": lng, "sort": "rating"}},
		"searchShops by reviews":    {sender: guest, parameters: object{"lat": lat, "lng": lng, "sort": "review_count"}},
		"getShop":                   {sender: guest, parameters: shopID},
		"listShopReviews":           {sender: guest, parameters: shopID},
		"searchWorkRecords":         {sender: guest, parameters: object{"lat": lat, "lng": lng}},
		"searchWorkRecords by shop": {sender: guest, parameters: object{"shopId": s.shop.ID}, acceptsUnknownID: true},
		"getWorkRecord":             {sender: guest, parameters: recordID},
		"getPriceStatistics":        {sender: guest, parameters: object{"lat": lat, "lng": lng, "category": "scratch_dent"}},
		"searchCoupons":             {sender: guest, parameters: object{"lat": lat, "lng": lng}},
		"searchCoupons by shop":     {sender: guest, parameters: object{"shopId": s.shop.ID}, acceptsUnknownID: true},
		"getCoupon":                 {sender: guest, parameters: couponID},
		"listArticles":              {sender: guest},
		"getArticle":                {sender: guest, parameters: object{"id": s.CreateArticle().ID}},
		"listAds":                   {sender: guest, parameters: object{"placement": "home"}},
		"getPhoto":                  {sender: guest, parameters: photoID},
		"getPhotoThumbnail":         {sender: guest, parameters: photoID},
		"requestSignInCode":         {sender: guest, body: object{"email": s.owner.Email}},
		"verifySignInCode":          {sender: guest, body: object{"email": s.signInEmail, "code": s.signInCode}},

		"deleteSession":     {sender: owner, access: anyUser},
		"getAccount":        {sender: owner, access: anyUser},
		"deleteAccount":     {sender: owner, access: anyUser},
		"listVehicles":      {sender: owner, access: anyUser},
		"listReminders":     {sender: owner, access: anyUser},
		"listBookings":      {sender: owner, access: anyUser},
		"listNotifications": {sender: staff, access: anyUser},
		"listHiddenAuthors": {sender: owner, access: anyUser},
		"hideAuthor":        {sender: owner, access: anyUser, parameters: authorID},
		"unhideAuthor":      {sender: owner, access: anyUser, parameters: authorID, acceptsUnknownID: true},
		"updateAccount": {sender: owner, access: anyUser, body: object{
			"displayName": "Driver", "defaultAreaId": "13101", "reminderLeadDays": []int{30}, "pushToken": "token", "pushPlatform": "ios",
		}},
		"createReport": {sender: owner, access: anyUser, body: object{
			"targetType": "review", "targetId": s.CreateReview(s.owner, s.shop).ID, "reason": "spam",
		}},
		"markNotificationsRead for all": {sender: staff, access: anyUser, body: object{}},

		"markNotificationsRead":    {sender: staff, body: object{"id": s.notification.ID}},
		"saveVehicle":              {sender: owner, parameters: vehicleID, body: vehicleBody, acceptsUnknownID: true},
		"deleteVehicle":            {sender: owner, parameters: vehicleID, acceptsUnknownID: true},
		"createBooking":            {sender: owner, body: s.buildBookingBody(), hasCountLimit: true},
		"getBooking":               {sender: owner, parameters: bookingID},
		"updateBooking":            {sender: staff, parameters: bookingID, body: object{"status": "confirmed", "confirmedSlot": testserver.PreferredSlots[0]}},
		"updateBooking to cancel":  {sender: owner, parameters: bookingID, body: object{"status": "cancelled"}},
		"updateBooking to decline": {sender: staff, parameters: bookingID, body: object{"status": "declined", "declineReason": "Fully booked"}},
		"createReview": {sender: owner, body: object{
			"bookingId": s.CreateBooking(s.vehicle, s.shop, booking.Completed).ID, "rating": 4, "text": "Finished on time.",
		}},

		"listBookings of the inbox":   {sender: staff, parameters: object{"shopId": s.shop.ID}},
		"getBookingCounts":            {sender: staff, parameters: shopID},
		"updateShop":                  {sender: staff, parameters: shopID, body: s.buildShopBody()},
		"listShopCoupons":             {sender: staff, parameters: object{"id": s.shop.ID, "state": "current"}},
		"createCoupon":                {sender: staff, access: anyStaff, body: couponBody},
		"updateCoupon":                {sender: staff, parameters: couponID, body: couponBody},
		"createWorkRecord":            {sender: staff, access: anyStaff, body: buildWorkRecordBody()},
		"createWorkRecord with photo": {sender: staff, body: buildWorkRecordBody(s.photoURL)},
		"updateWorkRecord":            {sender: staff, parameters: recordID, body: buildWorkRecordBody()},
		"deleteWorkRecord":            {sender: staff, parameters: recordID},
		"uploadPhoto": {
			sender: staff, access: anyStaff, contentType: "application/octet-stream", body: guest.Get(s.photoURL).Body,
		},
	}
}

func (s scenario) buildBookingBody() object {
	return object{
		"shopId": s.shop.ID, "vehicleId": s.vehicle.ID, "service": "inspection",
		"preferredSlots": testserver.PreferredSlots, "note": privateMarker, "contactPhone": privatePhone,
	}
}

func (s scenario) buildShopBody() object {
	return object{
		"name": "Renamed Motors", "phone": "03-0000-0002", "address": "Chiyoda-ku, Tokyo", "lat": s.shop.Lat, "lng": s.shop.Lng,
		"hours": "", "weeklyHours": []object{{"weekday": 1, "opens": "09:00", "closes": "18:00"}}, "closedDates": []string{},
		"purposes": []string{"repair"}, "partCategories": []string{}, "repairTypes": []string{}, "photoUrls": []string{},
	}
}

func buildWorkRecordBody(photoURLs ...string) object {
	return object{
		"layout": "full", "title": "Oil change", "make": "Honda", "model": "Fit", "category": "oil_change",
		"partsCost": 4000, "laborCost": 1000, "performedOn": "2027-01-08", "photoUrls": append([]string{}, photoURLs...),
	}
}
