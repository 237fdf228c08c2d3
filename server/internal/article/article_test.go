package article_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/internal/article"
	"machipit/server/internal/locale"
)

func renderMarkdown(t *testing.T, source string) string {
	html, err := article.Article{Body: source}.RenderBody()
	require.NoError(t, err)
	return html
}

func TestRenderBodyKeepsFormatting(t *testing.T) {
	for source, expected := range map[string]string{
		"## Costs": "<h2>Costs</h2>",
		"| Item | Yen |\n| --- | --: |\n| Tax | 5 |": `<td align="right">5</td>`,
		"3. Third":                            `<ol start="3">`,
		"[Guide](https://example.com/a)":      `<a href="https://example.com/a">Guide</a>`,
		"![Tread](https://example.com/a.jpg)": `<img src="https://example.com/a.jpg" alt="Tread">`,
		"車検の\n費用":                             "車検の費用",
	} {
		assert.Contains(t, renderMarkdown(t, source), expected)
	}
}

func TestRenderBodyDropsNonHTTPSAddresses(t *testing.T) {
	for _, address := range []string{"http://example.com", "javascript:alert(1)", "data:image/png;base64,AA", "//example.com", "/path", "tel:110"} {
		assert.NotRegexp(t, "href|src", renderMarkdown(t, "[Link]("+address+") ![Image]("+address+")"), address)
	}
}

func TestRenderBodyDropsRawHTML(t *testing.T) {
	source := "<script>alert(1)</script>\n\nText <img src=\"https://example.com/a.jpg\" onerror=\"alert(1)\">"

	assert.Equal(t, "<p>Text </p>", strings.TrimSpace(renderMarkdown(t, source)))
}

func TestReadingTimeCountsWordsOrJapaneseCharacters(t *testing.T) {
	assert.Equal(t, 3, article.Article{Language: locale.English, Body: strings.Repeat("inspection ", 401)}.EstimateReadingMinutes())
	assert.Equal(t, 2, article.Article{Language: locale.Japanese, Body: strings.Repeat("車検", 500)}.EstimateReadingMinutes())
}

func TestReadSourceIgnoresEditorDifferences(t *testing.T) {
	for _, source := range []string{"# 車検\n\nA\nB\n", "\uFEFF\r\n# 車検 \r\n\r\nA\r\nB\r\n"} {
		title, body, err := article.ReadSource(strings.NewReader(source))

		require.NoError(t, err)
		assert.Equal(t, []string{"車検", "A\nB"}, []string{title, body})
	}
}

func TestReadSourceNamesTheCauseOfARefusal(t *testing.T) {
	for expected, source := range map[string]string{
		"first line":      "No heading",
		"no text":         "# Title\n",
		"UTF-8":           "# \x8e\xd4\x8c\x9f\n\nShift_JIS",
		"exceeds 200 KiB": "# Title\n" + strings.Repeat("a", 200<<10),
	} {
		_, _, err := article.ReadSource(strings.NewReader(source))
		assert.ErrorContains(t, err, expected)
	}
}
