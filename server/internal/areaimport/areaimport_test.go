package areaimport_test

import (
	"archive/zip"
	"bytes"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/internal/area"
	"machipit/server/internal/areaimport"
)

var samplePaths = areaimport.Paths{
	Cities: "testdata/cities.csv", Positions: "testdata/positions.csv", PostalCodes: "testdata/postal_codes.csv",
}

func readDataset(t *testing.T, paths areaimport.Paths) areaimport.Dataset {
	dataset, err := areaimport.Read(paths)
	require.NoError(t, err)
	return dataset
}

func readFile(t *testing.T, path string) []byte {
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return content
}

func writeFile(t *testing.T, name string, content []byte) string {
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

// writeEditedCopy applies pairs of old and new strings to a copy of the file at path.
func writeEditedCopy(t *testing.T, path string, replacements ...string) string {
	return writeFile(t, filepath.Base(path), []byte(strings.NewReplacer(replacements...).Replace(string(readFile(t, path)))))
}

func TestWardIsNamedWithItsCity(t *testing.T) {
	assert.Contains(t, readDataset(t, samplePaths).Areas, area.Area{
		ID: "01101", Prefecture: "北海道", PrefectureEn: "Hokkaido",
		City: "札幌市中央区", CityEn: "Chuo-ku, Sapporo-shi", CityKana: "サッポロシチュウオウク", Lat: 43.06, Lng: 141.34,
	})
}

func TestCityWithoutPostalCodesIsLeftOut(t *testing.T) {
	var areaIDs []string
	for _, found := range readDataset(t, samplePaths).Areas {
		areaIDs = append(areaIDs, found.ID)
	}

	assert.Equal(t, []string{"01101", "01361", "01514", "13101"}, areaIDs)
}

func TestTownsWithOneEnglishNameGetTheirCounties(t *testing.T) {
	areas := readDataset(t, samplePaths).Areas

	assert.Equal(t, "Esashi-cho, Hiyama-gun", areas[1].CityEn)
	assert.Equal(t, "Esashi-cho, Esashi-gun", areas[2].CityEn)
}

func TestCodeThatSpansTwoAreasIsCountedOnce(t *testing.T) {
	dataset := readDataset(t, samplePaths)

	assert.Len(t, dataset.PostalCodes, 4)
	assert.Equal(t, 3, dataset.CountDistinctCodes())
}

func TestZipArchiveReadsLikeItsCSVFile(t *testing.T) {
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	require.NoError(t, writer.AddFS(fstest.MapFS{"utf_ken_all.csv": {Data: readFile(t, samplePaths.PostalCodes)}}))
	require.NoError(t, writer.Close())
	paths := samplePaths
	paths.PostalCodes = writeFile(t, "utf_ken_all.zip", archive.Bytes())

	assert.Equal(t, readDataset(t, samplePaths), readDataset(t, paths))
}

func TestLeadingZerosThatASpreadsheetDroppedAreRestored(t *testing.T) {
	paths := samplePaths
	paths.Cities = writeEditedCopy(t, paths.Cities, "011011", "11011")
	paths.PostalCodes = writeEditedCopy(t, paths.PostalCodes, "01101", "1101", `"0600001"`, "600001")

	assert.Equal(t, readDataset(t, samplePaths), readDataset(t, paths))
}

func TestTabSeparatedPostalCodesReadLikeTheOriginal(t *testing.T) {
	paths := samplePaths
	paths.PostalCodes = writeEditedCopy(t, paths.PostalCodes, ",", "\t")

	assert.Equal(t, readDataset(t, samplePaths), readDataset(t, paths))
}

func TestAreaWithoutAPositionIsRefused(t *testing.T) {
	paths := samplePaths
	paths.Positions = writeEditedCopy(t, paths.Positions, "131016", "131024")

	_, err := areaimport.Read(paths)

	assert.ErrorContains(t, err, "positions.csv has no row for area 13101")
}

func TestPostalCodesOfOnePrefectureAreRefused(t *testing.T) {
	paths := samplePaths
	paths.PostalCodes = writeFile(t, "tokyo.csv", []byte(`13101,"100  ","1000001"`))

	_, err := areaimport.Read(paths)

	assert.ErrorContains(t, err, "has no postal code in 北海道; use the nationwide file")
}

func TestFileUnderTheWrongFlagIsNamed(t *testing.T) {
	paths := samplePaths
	paths.Cities = samplePaths.Positions

	_, err := areaimport.Read(paths)

	assert.ErrorContains(t, err, "positions.csv: the header has no pref column")
}
