package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"machipit/server/internal/catalog"
)

func listSpellings(name catalog.Name) []string {
	return append([]string{name.English, name.Japanese}, name.Aliases...)
}

func TestResolveModelIgnoresLanguageWidthCaseAndKana(t *testing.T) {
	for _, input := range []string{"Prius", " prius ", "ＰＲＩＵＳ", "プリウス", "ぷりうす", "ﾌﾟﾘｳｽ"} {
		assert.Equal(t, catalog.Name{English: "Prius", Japanese: "プリウス"}, catalog.ResolveModel(input), input)
	}
}

func TestResolveModelIgnoresSeparators(t *testing.T) {
	for _, input := range []string{"nbox", "N BOX", "ＮーＢＯＸ", "N−BOX"} {
		assert.Equal(t, "N-BOX", catalog.ResolveModel(input).English, input)
	}
}

func TestResolveMakeAcceptsAliases(t *testing.T) {
	for input, expected := range map[string]string{"にっさん": "Nissan", "ベンツ": "Mercedes-Benz", "vw": "Volkswagen"} {
		assert.Equal(t, expected, catalog.ResolveMake(input).English, input)
	}
}

func TestUnlistedNameIsOnlyTrimmed(t *testing.T) {
	assert.Equal(t, catalog.Name{English: "光岡", Japanese: "光岡"}, catalog.ResolveMake("　光岡 "))
}

func TestNoSpellingNamesTwoEntries(t *testing.T) {
	for _, carMake := range catalog.Makes {
		for _, spelling := range listSpellings(carMake.Name) {
			assert.Equal(t, carMake.Name, catalog.ResolveMake(spelling))
		}
		for _, model := range carMake.Models {
			for _, spelling := range listSpellings(model) {
				assert.Equal(t, model, catalog.ResolveModel(spelling))
			}
		}
	}
}
