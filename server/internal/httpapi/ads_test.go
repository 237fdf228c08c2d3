package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/api"
	"machipit/server/internal/entity"
	"machipit/server/test/testserver"
)

func TestPlacementRotatesItsAdsOneAtATime(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	expected := map[entity.ID]bool{server.CreateAd("home").ID: true, server.CreateAd("home").ID: true}

	shown := map[entity.ID]bool{}
	for range 40 {
		items := testserver.Decode[api.AdSlotList](server.AsGuest().Get("/ads?placement=home")).Items
		require.Len(t, items, 1)
		shown[items[0].ID] = true
	}

	assert.Equal(t, expected, shown)
}

func TestPlacementWithoutAdsIsEmpty(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateAd("home")

	assert.Empty(t, testserver.Decode[api.AdSlotList](server.AsGuest().Get("/ads?placement=articles")).Items)
}
