package testserver

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"machipit/server/internal/account"
	"machipit/server/internal/coupon"
	"machipit/server/internal/geo"
	"machipit/server/internal/locale"
	"machipit/server/internal/shop"
	"machipit/server/internal/textnorm"
	"machipit/server/internal/vehicle"
	"machipit/server/internal/workrecord"
	"machipit/server/internal/worktype"
)

// Chiyoda is the default position of test shops.
var Chiyoda = geo.Point{Lat: 35.694003, Lng: 139.753634}

// CreateShop inserts a shop in Chiyoda that offers every purpose and has no staff.
func (s *Server) CreateShop(overrides ...func(*shop.Shop)) shop.Shop {
	return insertRow(s, shop.Shop{
		Name: "Kanda Motors", Phone: "03-0000-0001", Address: "Uchikanda, Chiyoda-ku, Tokyo",
		Lat: Chiyoda.Lat, Lng: Chiyoda.Lng, Purposes: worktype.Purposes,
	}, append(overrides, func(row *shop.Shop) { row.SearchName = textnorm.FoldForSearch(row.Name) }))
}

// CreateOwner inserts an English-speaking owner with a unique email.
func (s *Server) CreateOwner(overrides ...func(*account.User)) account.User {
	return insertRow(s, account.NewUser(uuid.NewString()+"@example.com", locale.English, s.Clock.Now()), overrides)
}

// CreateStaff inserts a member of staffShop's staff.
func (s *Server) CreateStaff(staffShop shop.Shop) account.User {
	return s.CreateOwner(func(user *account.User) { user.ShopID = &staffShop.ID })
}

// CreateVehicle inserts a Prius of owner, without reminders.
func (s *Server) CreateVehicle(owner account.User, overrides ...func(*vehicle.Vehicle)) vehicle.Vehicle {
	return insertRow(s, vehicle.Vehicle{
		ID: uuid.New(), UserID: owner.ID, InspectionDue: Today.AddDays(200),
		Description: vehicle.Description{Make: "Toyota", Model: "Prius", Year: 2020, Plate: "品川 300 さ 12-34"},
	}, overrides)
}

// CreateCoupon inserts an active inspection coupon of issuer, valid from Today for 30 days.
func (s *Server) CreateCoupon(issuer shop.Shop, overrides ...func(*coupon.Coupon)) coupon.Coupon {
	return insertRow(s, coupon.Coupon{
		ShopID: issuer.ID, Lat: issuer.Lat, Lng: issuer.Lng, Active: true,
		Offer: coupon.Offer{
			Purpose: worktype.Inspection, Title: "Early inspection deal", Terms: "One coupon per visit.", Code: "SHAKEN5000",
			DiscountType: coupon.DiscountAmount, Value: 5000, ValidFrom: Today, ValidTo: Today.AddDays(30),
		},
	}, overrides)
}

// CreateWorkRecord inserts a full scratch repair record of publisher, with a total of 20,000 yen.
func (s *Server) CreateWorkRecord(publisher shop.Shop, overrides ...func(*workrecord.WorkRecord)) workrecord.WorkRecord {
	return insertRow(s, workrecord.WorkRecord{
		ShopID: publisher.ID, Lat: publisher.Lat, Lng: publisher.Lng, Layout: workrecord.LayoutFull,
		Title: "Rear bumper scratch repaired", Make: "Toyota", Model: "Prius", Category: "scratch_dent",
		PartsCost: 12000, LaborCost: 8000, PerformedOn: Today, PublishedAt: s.Clock.Now(),
	}, append(overrides, func(row *workrecord.WorkRecord) {
		row.SearchMake, row.SearchModel = textnorm.FoldForSearch(row.Make), textnorm.FoldForSearch(row.Model)
	}))
}

func insertRow[Row any](s *Server, row Row, overrides []func(*Row)) Row {
	s.t.Helper()
	for _, override := range overrides {
		override(&row)
	}
	require.NoError(s.t, s.DB.Create(&row).Error)
	return row
}
