package httpapi_test

import (
	"fmt"

	"machipit/server/internal/entity"
	"machipit/server/internal/geo"
	"machipit/server/internal/shop"
	"machipit/server/test/testserver"
)

var chiyodaQuery = formatPositionQuery(testserver.Chiyoda)

type searchResultPage struct {
	Items      []struct{ ID entity.ID }
	NextCursor *string
	TotalCount *int
}

func formatPositionQuery(position geo.Point) string {
	return fmt.Sprintf("lat=%v&lng=%v", position.Lat, position.Lng)
}

func moveShopNorth(distanceKm float64) func(*shop.Shop) {
	const kmPerDegree = 111.195
	return func(row *shop.Shop) { row.Lat += distanceKm / kmPerDegree }
}

func pluckField[Item, Field any](items []Item, getField func(Item) Field) (fields []Field) {
	for _, item := range items {
		fields = append(fields, getField(item))
	}
	return fields
}

// collectResultIDs follows the cursors of the search at path to its last page.
func collectResultIDs(server *testserver.Server, path string) (ids []entity.ID) {
	for pagePath := path; ; {
		page := testserver.Decode[searchResultPage](server.AsGuest().Get(pagePath))
		for _, item := range page.Items {
			ids = append(ids, item.ID)
		}
		if page.NextCursor == nil {
			return ids
		}
		pagePath = path + "&cursor=" + *page.NextCursor
	}
}
