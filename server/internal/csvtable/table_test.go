package csvtable_test

import (
	"errors"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"machipit/server/internal/csvtable"
)

var (
	nameColumn = csvtable.NewRequiredColumn("name", "店舗名")
	cityColumn = csvtable.NewRequiredColumn("city")
)

func parseContent(content string) (csvtable.Table, error) {
	text, err := csvtable.Decode([]byte(content), unicode.UTF8)
	if err != nil {
		return csvtable.Table{}, err
	}
	return csvtable.ParseTable(text, nameColumn, cityColumn)
}

func TestSavedFormsReadLikeTheCleanFile(t *testing.T) {
	utf16Content, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("name\tcity\r\nKanda\tTokyo\r\n")
	require.NoError(t, err)

	for form, content := range map[string]string{
		"clean":                     "name,city\nKanda,Tokyo\n",
		"byte order mark and CRLF":  "\uFEFF\"name\",city\r\nKanda,Tokyo\r\n",
		"carriage returns":          "name,city\rKanda,Tokyo",
		"Excel's Unicode text":      utf16Content,
		"semicolons":                "name;city\nKanda;Tokyo\n",
		"title and blank rows":      "Shop list\nname,2027 survey\n\nname,city\n,\n\nKanda,Tokyo\n,,\n",
		"reordered, extra columns":  "note,city,name\nx,Tokyo,Kanda\n",
		"padded cells":              "name , city\n　Kanda\u00A0, \"Tokyo\",\n",
		"header width and a remark": "店舗名（必須）,ＣＩＴＹ*\nKanda,Tokyo\n",
		"repeated header":           "name,city\nKanda,Tokyo\n\uFEFFname,city\n",
	} {
		t.Run(form, func(t *testing.T) {
			table, err := parseContent(content)

			require.NoError(t, err)
			require.Len(t, table.Rows, 1)
			assert.Equal(t, []string{"Kanda", "Tokyo"}, []string{table.Rows[0].Get(nameColumn), table.Rows[0].Get(cityColumn)})
		})
	}
}

func TestUnreadableTableNamesTheCause(t *testing.T) {
	for content, expected := range map[string]string{
		"":              "the file is empty",
		"name,city\n":   "no data below the header",
		"name\nKanda\n": "the header has no city column",
		"name,city,店舗名\nKanda,Tokyo,神田\n":     "are both the name column",
		"name,city\nKanda, Inc.,Tokyo\n":      "row 2 has 3 cells but the header has 2",
		"name,city\nKanda,\"Tokyo\nB,Osaka\n": "row 2: extraneous or missing \"",
		"name,city\nKanda,\x93\x8c\n":         "line 2 has unreadable text",
		"name,city\nKan\x00da,Tokyo\n":        "a NUL byte",
	} {
		_, err := parseContent(content)

		assert.ErrorContains(t, err, expected)
	}
}

func TestRowNumberIsTheSpreadsheetsRowNumber(t *testing.T) {
	table, err := parseContent("Title\n\nname,city\n\"Kanda\nMotors\",Tokyo\nUmeda,Osaka\n")

	require.NoError(t, err)
	assert.Equal(t, 5, table.Rows[1].RowNumber)
}

func TestUnknownHeadersAreListedAsIgnored(t *testing.T) {
	table, err := parseContent("name,備考,city,\nKanda,,Tokyo,\n")

	require.NoError(t, err)
	assert.Equal(t, []string{"備考"}, table.IgnoredHeaders)
}

func TestLongErrorListIsShortened(t *testing.T) {
	err := csvtable.JoinErrors(slices.Repeat([]error{errors.New("invalid")}, 60))

	assert.EqualError(t, err, strings.Repeat("invalid\n", 50)+"and 10 more")
}
