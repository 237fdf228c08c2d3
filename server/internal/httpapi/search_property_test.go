package httpapi_test

import (
	"cmp"
	"flag"
	"fmt"
	"math"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"machipit/server/internal/coupon"
	"machipit/server/internal/entity"
	"machipit/server/internal/geo"
	"machipit/server/internal/shop"
	"machipit/server/internal/workrecord"
	"machipit/server/test/testserver"
)

// The fixed seed makes runs repeatable. Pass -rapid.seed=0 for a random one.
var _ = flag.Set("rapid.seed", "1")

// searchScenario is a random circle, with shops inside and outside it that often share a position or a rating.
type searchScenario struct {
	circle geo.Circle
	shops  []shop.Shop
}

func drawSearchScenario(t *rapid.T, server *testserver.Server) searchScenario {
	require.NoError(t, server.DB.Exec("DELETE FROM shops").Error)
	center := geo.Point{Lat: rapid.Float64Range(24, 45).Draw(t, "lat"), Lng: rapid.Float64Range(123, 146).Draw(t, "lng")}
	radiusKm := rapid.Float64Range(1, 50).Draw(t, "radiusKm")
	// The grid is off-centre: mirrored positions are equally far, and only rounding would order them.
	offsets := rapid.Map(rapid.IntRange(-12, 12), func(step int) float64 { return (float64(step) + 0.137) * radiusKm / 1000 })
	shops := drawRows(t, server, func(t *rapid.T) shop.Shop {
		return shop.Shop{
			Lat:         center.Lat + offsets.Draw(t, "latOffset"),
			Lng:         center.Lng + offsets.Draw(t, "lngOffset"),
			RatingAvg:   rapid.SampledFrom([]float64{0, 4.1, 4.2, 5}).Draw(t, "ratingAvg"),
			ReviewCount: rapid.IntRange(0, 3).Draw(t, "reviewCount"),
		}
	})
	return searchScenario{circle: geo.Circle{Center: center, RadiusKm: radiusKm}, shops: shops}
}

func drawRows[Row any](t *rapid.T, server *testserver.Server, drawRow func(*rapid.T) Row) []Row {
	rowCount := rapid.SampledFrom([]int{120, 60, 25, 1}).Draw(t, "rowCount")
	rows := rapid.SliceOfN(rapid.Custom(drawRow), rowCount, rowCount).Draw(t, "rows")
	require.NoError(t, server.DB.Create(&rows).Error)
	return rows
}

func (s searchScenario) formatQuery() string {
	return fmt.Sprintf("%s&radiusKm=%v", formatPositionQuery(s.circle.Center), s.circle.RadiusKm)
}

// getDistanceKm is the haversine formula.
func (s searchScenario) getDistanceKm(lat, lng float64) float64 {
	const radians = math.Pi / 180
	center := s.circle.Center
	haversine := math.Pow(math.Sin((lat-center.Lat)*radians/2), 2) +
		math.Cos(lat*radians)*math.Cos(center.Lat*radians)*math.Pow(math.Sin((lng-center.Lng)*radians/2), 2)
	return 2 * geo.EarthRadiusKm * math.Asin(math.Sqrt(haversine))
}

func (s searchScenario) isOutside(lat, lng float64) bool {
	return s.getDistanceKm(lat, lng) > s.circle.RadiusKm
}

func TestShopSearchEqualsBruteForce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	rapid.Check(t, func(t *rapid.T) {
		scenario := drawSearchScenario(t, server)
		expected := slices.DeleteFunc(scenario.shops, func(row shop.Shop) bool { return scenario.isOutside(row.Lat, row.Lng) })
		sort := rapid.SampledFrom([]string{"distance", "rating", "review_count"}).Draw(t, "sort")
		slices.SortFunc(expected, func(a, b shop.Shop) int {
			byRating, byReviewCount := cmp.Compare(b.RatingAvg, a.RatingAvg), cmp.Compare(b.ReviewCount, a.ReviewCount)
			bySort := map[string]int{"rating": cmp.Or(byRating, byReviewCount), "review_count": cmp.Or(byReviewCount, byRating)}[sort]
			return cmp.Or(bySort, cmp.Compare(scenario.getDistanceKm(a.Lat, a.Lng), scenario.getDistanceKm(b.Lat, b.Lng)), cmp.Compare(b.ID, a.ID))
		})
		path := "/shops?sort=" + sort + "&" + scenario.formatQuery()

		require.Equal(t, pluckField(expected, func(row shop.Shop) entity.ID { return row.ID }), collectResultIDs(server, path))
		require.Equal(t, new(len(expected)), testserver.Decode[searchResultPage](server.AsGuest().Get(path)).TotalCount)
	})
}

func TestWorkRecordSearchEqualsBruteForce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	rapid.Check(t, func(t *rapid.T) {
		scenario := drawSearchScenario(t, server)
		records := drawRows(t, server, func(t *rapid.T) workrecord.WorkRecord {
			publisher := rapid.SampledFrom(scenario.shops).Draw(t, "shop")
			age := rapid.SampledFrom([]time.Duration{0, time.Microsecond, 72 * time.Hour, 1000 * time.Hour, 10000 * time.Hour}).Draw(t, "age")
			return workrecord.WorkRecord{
				ShopID: publisher.ID, Lat: publisher.Lat, Lng: publisher.Lng, Layout: workrecord.LayoutFull, Category: "engine",
				PerformedOn: testserver.Today, PublishedAt: testserver.StartTime.Add(-age),
			}
		})
		expected := slices.DeleteFunc(records, func(row workrecord.WorkRecord) bool { return scenario.isOutside(row.Lat, row.Lng) })
		slices.SortFunc(expected, func(a, b workrecord.WorkRecord) int {
			return cmp.Or(b.PublishedAt.Compare(a.PublishedAt), cmp.Compare(b.ID, a.ID))
		})

		actualIDs := collectResultIDs(server, "/workrecords?"+scenario.formatQuery())

		require.Equal(t, pluckField(expected, func(row workrecord.WorkRecord) entity.ID { return row.ID }), actualIDs)
	})
}

func TestCouponSearchEqualsBruteForce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	offer := server.CreateCoupon(server.CreateShop()).Offer
	rapid.Check(t, func(t *rapid.T) {
		scenario := drawSearchScenario(t, server)
		coupons := drawRows(t, server, func(t *rapid.T) coupon.Coupon {
			issuer := rapid.SampledFrom(scenario.shops).Draw(t, "shop")
			return coupon.Coupon{ShopID: issuer.ID, Lat: issuer.Lat, Lng: issuer.Lng, Active: true, Offer: offer}
		})
		expected := slices.DeleteFunc(coupons, func(row coupon.Coupon) bool { return scenario.isOutside(row.Lat, row.Lng) })
		slices.SortFunc(expected, func(a, b coupon.Coupon) int {
			return cmp.Or(cmp.Compare(scenario.getDistanceKm(a.Lat, a.Lng), scenario.getDistanceKm(b.Lat, b.Lng)), cmp.Compare(b.ID, a.ID))
		})

		actualIDs := collectResultIDs(server, "/coupons?"+scenario.formatQuery())

		require.Equal(t, pluckField(expected, func(row coupon.Coupon) entity.ID { return row.ID }), actualIDs)
	})
}
