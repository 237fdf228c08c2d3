package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"machipit/server/api"
	"machipit/server/test/testserver"
)

func TestCatalogNamesCarsInBothLanguages(t *testing.T) {
	t.Parallel()

	firstMake := testserver.Decode[api.Catalog](testserver.New(t).AsGuest().Get("/catalog")).Makes[0]

	assert.Equal(t, []string{"Toyota", "トヨタ"}, []string{firstMake.Name, firstMake.NameJa})
	assert.Contains(t, firstMake.Models, api.CatalogModel{Name: "Prius", NameJa: "プリウス"})
}
