package application

import (
	"time"

	"machipit/server/internal/account"
	"machipit/server/internal/ad"
	"machipit/server/internal/area"
	"machipit/server/internal/article"
	"machipit/server/internal/auth"
	"machipit/server/internal/booking"
	"machipit/server/internal/coupon"
	"machipit/server/internal/httpapi"
	"machipit/server/internal/jobs"
	"machipit/server/internal/notification"
	"machipit/server/internal/photo"
	"machipit/server/internal/reminder"
	"machipit/server/internal/report"
	"machipit/server/internal/review"
	"machipit/server/internal/shop"
	"machipit/server/internal/vehicle"
	"machipit/server/internal/workrecord"
)

func newHandler(dependencies Dependencies) *httpapi.Handler {
	db, clock := dependencies.Database.GORM, dependencies.Clock
	notifications := &notification.Service{DB: db, Clock: clock}
	reminders := &reminder.Service{DB: db, Clock: clock, Notifications: notifications}
	bookings := &booking.Service{DB: db, Clock: clock, Notifications: notifications}
	return &httpapi.Handler{
		Database:      dependencies.Database,
		Accounts:      &account.Service{DB: db, RegenerateReminders: reminders.Regenerate, NotifyShopsOfRemoval: bookings.NotifyShopsOfRemoval},
		Ads:           &ad.Service{DB: db},
		Areas:         &area.Service{DB: db},
		Articles:      &article.Service{DB: db, Clock: clock},
		Auth:          &auth.Service{DB: db, Clock: clock, Mailer: dependencies.Mailer, Settings: dependencies.Config.SignIn},
		Bookings:      bookings,
		Coupons:       &coupon.Service{DB: db, Clock: clock},
		Notifications: notifications,
		Photos:        &photo.Service{DB: db, Clock: clock, Bucket: dependencies.Bucket},
		Reminders:     reminders,
		Reports:       &report.Service{DB: db, Clock: clock},
		Reviews:       &review.Service{DB: db, Clock: clock},
		Shops:         &shop.Service{DB: db},
		Vehicles:      &vehicle.Service{DB: db, RegenerateReminders: reminders.Regenerate},
		WorkRecords:   &workrecord.Service{DB: db, Clock: clock},
	}
}

func newTasks(handler *httpapi.Handler) jobs.Tasks {
	return jobs.Tasks{
		"send_due_reminders":          {Interval: time.Minute, Run: handler.Reminders.SendDue},
		"remove_expired_sign_in_data": {Interval: time.Hour, Run: handler.Auth.RemoveExpired},
		"remove_unreferenced_photos":  {Interval: time.Hour, Run: handler.Photos.RemoveUnreferenced},
	}
}
