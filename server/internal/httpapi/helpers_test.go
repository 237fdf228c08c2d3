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

// collectIDs follows the cursors of the list at path, which has a query string, to its last page.
func collectIDs(client testserver.Client, path string) (ids []entity.ID) {
	for pagePath := path; ; {
		page := testserver.Decode[searchResultPage](client.Get(pagePath))
		for _, item := range page.Items {
			ids = append(ids, item.ID)
		}
		if page.NextCursor == nil {
			return ids
		}
		pagePath = path + "&cursor=" + *page.NextCursor
	}
}

// collectResultIDs is collectIDs for a guest's search.
func collectResultIDs(server *testserver.Server, path string) []entity.ID {
	return collectIDs(server.AsGuest(), path)
}
