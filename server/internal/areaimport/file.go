package areaimport

import (
	"archive/zip"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strings"

	"golang.org/x/text/encoding/unicode"

	"machipit/server/internal/csvtable"
)

// parseFile passes the text of path to parse, and names path in any error.
func parseFile[Content any](path string, parse func(text string) (Content, error)) (content Content, err error) {
	text, err := readText(path)
	if err == nil {
		content, err = parse(text)
	}
	if err != nil {
		return content, fmt.Errorf("%s: %w", path, err)
	}
	return content, nil
}

func readText(path string) (string, error) {
	readFile := os.ReadFile
	if strings.EqualFold(filepath.Ext(path), ".zip") {
		readFile = readArchivedCSV
	}
	content, err := readFile(path)
	if err != nil {
		return "", err
	}
	return csvtable.Decode(content, unicode.UTF8)
}

func readArchivedCSV(path string) ([]byte, error) {
	archive, err := zip.OpenReader(path)
	if err != nil {
		return nil, err
	}
	defer archive.Close()
	names, err := fs.Glob(archive, "*.[cC][sS][vV]")
	if err != nil {
		return nil, err
	}
	if len(names) != 1 {
		return nil, fmt.Errorf("expected 1 CSV file at the top level of the archive, found %d", len(names))
	}
	return fs.ReadFile(archive, names[0])
}
