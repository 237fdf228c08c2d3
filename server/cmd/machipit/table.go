package main

import (
	"fmt"
	"io"
	"strings"
	"text/tabwriter"
	"unicode"
)

// printTable writes aligned columns, one line per item. Cells can hold users' text.
func printTable[Item any](output io.Writer, header []string, items []Item, getCells func(Item) []any) error {
	const columnGap = 2
	table := tabwriter.NewWriter(output, 0, 0, columnGap, ' ', 0)
	fmt.Fprintln(table, strings.Join(header, "\t"))
	for _, item := range items {
		var cells []string
		for _, cell := range getCells(item) {
			cells = append(cells, strings.Map(replaceControlCharacter, fmt.Sprint(cell)))
		}
		fmt.Fprintln(table, strings.Join(cells, "\t"))
	}
	return table.Flush()
}

// replaceControlCharacter keeps line breaks, escape sequences and direction overrides away from the terminal.
func replaceControlCharacter(character rune) rune {
	switch {
	case unicode.IsGraphic(character):
		return character
	case unicode.IsSpace(character):
		return ' '
	default:
		return unicode.ReplacementChar
	}
}
