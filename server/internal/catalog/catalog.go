// Package catalog lists the makes and models sold in Japan, so that "Prius" and "プリウス" are one model.
package catalog

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"strings"
	"unicode"

	"machipit/server/internal/textnorm"
)

// Name is a make or a model. English is the canonical form that rows store.
type Name struct {
	English  string   `json:"en"`
	Japanese string   `json:"ja"`
	Aliases  []string `json:"aliases"`
}

// Make is a manufacturer with its models.
type Make struct {
	Name
	Models []Name `json:"models"`
}

//go:embed makes.json
var makesJSON []byte

// Makes lists the catalogue, popular makes and models first.
var Makes = mustParseMakes()

var makeIndex, modelIndex = buildIndexes(Makes)

// ResolveMake returns the make that text names. Unlisted text is returned trimmed, in both languages.
func ResolveMake(text string) Name {
	return makeIndex.resolve(text)
}

// ResolveModel is ResolveMake for a model. Model names are unique across makes, so it needs no make.
func ResolveModel(text string) Name {
	return modelIndex.resolve(text)
}

// nameIndex maps the lookup key of every spelling to its name.
type nameIndex map[string]Name

func (index nameIndex) add(name Name) {
	for _, spelling := range append([]string{name.English, name.Japanese}, name.Aliases...) {
		index[toLookupKey(spelling)] = name
	}
}

func (index nameIndex) resolve(text string) Name {
	if name, found := index[toLookupKey(text)]; found {
		return name
	}
	trimmed := strings.TrimSpace(text)
	return Name{English: trimmed, Japanese: trimmed}
}

// toLookupKey also drops dashes and middle dots, so "NBOX" and "ＮーＢＯＸ" match "N-BOX".
func toLookupKey(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Dash, character) || character == 'ー' || character == '・' {
			return -1
		}
		return character
	}, textnorm.FoldForSearch(text))
}

func buildIndexes(makes []Make) (makeNames, modelNames nameIndex) {
	makeNames, modelNames = nameIndex{}, nameIndex{}
	for _, carMake := range makes {
		makeNames.add(carMake.Name)
		for _, model := range carMake.Models {
			modelNames.add(model)
		}
	}
	return makeNames, modelNames
}

func mustParseMakes() []Make {
	var makes []Make
	if err := json.Unmarshal(makesJSON, &makes); err != nil {
		panic(fmt.Errorf("parse makes.json: %w", err))
	}
	return makes
}
