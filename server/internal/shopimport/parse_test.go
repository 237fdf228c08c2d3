package shopimport_test

import (
	"encoding/csv"
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/internal/shop"
	"machipit/server/internal/shopimport"
	"machipit/server/internal/worktype"
)

// cells holds a row's values by header.
type cells = map[string]string

// parseRows parses a file with one row per element of overrides. The default purpose is inspection.
func parseRows(t *testing.T, overrides ...cells) (shopimport.File, error) {
	headers := []string{"id", "店舗名", "住所", "電話番号", "緯度", "経度", "purposes", "categories", "partCategories", "hours"}
	records := [][]string{headers}
	for _, override := range overrides {
		row := cells{"店舗名": "神田モータース", "住所": "東京都千代田区", "電話番号": "03-0000-0001", "緯度": "35.69", "経度": "139.75"}
		maps.Copy(row, override)
		var record []string
		for _, header := range headers {
			record = append(record, row[header])
		}
		records = append(records, record)
	}
	var text strings.Builder
	require.NoError(t, csv.NewWriter(&text).WriteAll(records))
	return shopimport.Parse(text.String(), []worktype.Purpose{worktype.Inspection})
}

func parseEntries(t *testing.T, overrides ...cells) []shopimport.Entry {
	file, err := parseRows(t, overrides...)
	require.NoError(t, err)
	return file.Entries
}

func parseShop(t *testing.T, overrides cells) shop.Shop {
	return parseEntries(t, overrides)[0].Shop
}

func TestFullWidthDigitsReadLikeASCII(t *testing.T) {
	parsed := parseShop(t, cells{"電話番号": "０３ー００００－０００１", "緯度": "３５．６９", "経度": "１３９．７５"})

	assert.Equal(t, parseShop(t, nil), parsed)
}

func TestPhoneGetsBackTheZeroThatASpreadsheetDropped(t *testing.T) {
	assert.Equal(t, "0300000001", parseShop(t, cells{"電話番号": "300000001"}).Phone)
	assert.Equal(t, "09000000001", parseShop(t, cells{"電話番号": "9000000001"}).Phone)
}

func TestInvalidCellIsNamedByRowAndColumn(t *testing.T) {
	for expected, overrides := range map[string]cells{
		`"店舗名": the cell is empty`:                      {"店舗名": "　"},
		`"店舗名": expected at most 100 characters`:        {"店舗名": strings.Repeat("車", 101)},
		`"住所": the cell holds the spreadsheet error`:    {"住所": "#N/A"},
		`"電話番号": expected one phone number`:             {"電話番号": "0000-0001"},
		`"電話番号": a spreadsheet rounded the digits`:      {"電話番号": "9.01E+09"},
		`"緯度": expected decimal degrees`:                {"緯度": "35度41分38秒"},
		`"緯度": latitude 139.75 and longitude 35.69 are`: {"緯度": "139.75", "経度": "35.69"},
		`"経度": longitude 13.975 is outside Japan`:       {"経度": "13.975"},
		`"purposes": unknown value "洗車"`:                {"purposes": "車検、洗車"},
		`"categories": a label in "駆動系" can mean`:       {"categories": "駆動系"},
	} {
		_, err := parseRows(t, overrides)

		assert.ErrorContains(t, err, "row 2, column "+expected)
	}
}

func TestEveryInvalidRowIsReported(t *testing.T) {
	_, err := parseRows(t, cells{"店舗名": ""}, nil, cells{"住所": ""})

	assert.EqualError(t, err, "row 2, column \"店舗名\": the cell is empty\nrow 4, column \"住所\": the cell is empty")
}

func TestFileWithoutPurposesNamesTheFlag(t *testing.T) {
	_, err := shopimport.Parse("name,address,phone,lat,lng\nKanda,Tokyo,03-0000-0001,35.69,139.75\n", nil)

	assert.ErrorContains(t, err, "--purposes")
}

func TestIdenticalRowsAreOneShop(t *testing.T) {
	assert.Len(t, parseEntries(t, nil, nil), 1)
}

func TestRowsWithDifferentIDsAreDifferentShops(t *testing.T) {
	assert.Len(t, parseEntries(t, cells{"id": "1"}, cells{"id": "2"}), 2)
}

func TestRowsThatDisagreeAboutOneShopAreRefused(t *testing.T) {
	for _, testCase := range []struct {
		first, second cells
		expected      string
	}{
		{nil, cells{"住所": "東京都港区"}, "row 3 has the phone and name of row 2"},
		{nil, cells{"id": "1"}, "row 3 has the phone and name of row 2"},
		{cells{"id": "1"}, cells{"id": "1", "店舗名": "さくら"}, "row 3 has the id of row 2"},
	} {
		_, err := parseRows(t, testCase.first, testCase.second)

		assert.ErrorContains(t, err, testCase.expected)
	}
}
