package article

import (
	"bytes"
	"fmt"

	"github.com/microcosm-cc/bluemonday"
	"github.com/yuin/goldmark"
	"github.com/yuin/goldmark/extension"
)

var (
	markdown = goldmark.New(goldmark.WithExtensions(
		extension.NewTable(extension.WithTableCellAlignMethod(extension.TableCellAlignAttribute)),
		extension.Strikethrough,
		extension.Linkify,
		extension.CJK,
	))
	sanitizer = newSanitizer()
)

// RenderBody returns the body as a sanitised HTML fragment. Links and images are https only.
func (a Article) RenderBody() (string, error) {
	var html bytes.Buffer
	if err := markdown.Convert([]byte(a.Body), &html); err != nil {
		return "", fmt.Errorf("render article %s: %w", a.ID, err)
	}
	return sanitizer.Sanitize(html.String()), nil
}

func newSanitizer() *bluemonday.Policy {
	policy := bluemonday.NewPolicy()
	policy.AllowElements("h1", "h2", "h3", "h4", "h5", "h6", "p", "br", "hr", "blockquote", "pre", "code", "em", "strong", "del")
	policy.AllowLists()
	policy.AllowTables()
	policy.AllowAttrs("start").Matching(bluemonday.Integer).OnElements("ol")
	policy.AllowAttrs("href").OnElements("a")
	policy.AllowAttrs("src", "alt").OnElements("img")
	policy.AllowURLSchemes("https")
	return policy
}
