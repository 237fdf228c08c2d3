package article

import (
	"errors"
	"fmt"
	"io"
	"strings"
	"unicode/utf8"
)

const maxSourceBytes = 200 << 10

// ReadSource splits a Markdown file into its leading "# Title" line and the body after it.
func ReadSource(file io.Reader) (title, body string, err error) {
	content, err := io.ReadAll(io.LimitReader(file, maxSourceBytes+1))
	switch {
	case err != nil:
		return "", "", err
	case len(content) > maxSourceBytes:
		return "", "", fmt.Errorf("the file exceeds %d KiB", maxSourceBytes>>10)
	}
	source := strings.TrimPrefix(string(content), "\uFEFF")
	if !utf8.ValidString(source) || strings.ContainsRune(source, 0) {
		return "", "", errors.New("the file is not UTF-8 text; save it as UTF-8")
	}

	heading, body, _ := strings.Cut(strings.TrimSpace(strings.ReplaceAll(source, "\r\n", "\n")), "\n")
	title, isHeading := strings.CutPrefix(heading, "# ")
	title, body = strings.TrimSpace(title), strings.TrimSpace(body)
	switch {
	case !isHeading || title == "":
		return "", "", errors.New(`the first line must be the title, as "# Title"`)
	case body == "":
		return "", "", errors.New("the file has no text after the title")
	}
	return title, body, nil
}
