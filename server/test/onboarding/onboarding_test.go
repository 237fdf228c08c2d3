package onboarding_test

import (
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/api"
	"machipit/server/internal/clock"
	"machipit/server/test/testimage"
)

const shopFilePath = "testdata/shops_shift_jis.csv"

var listedShopIDPattern = regexp.MustCompile(`(?m)^[0-9]+`)

func (i installation) listShopIDs() []string {
	return listedShopIDPattern.FindAllString(i.runCommand("list-shops"), -1)
}

func publishRecordAndCoupon(t *testing.T, staff apiClient) {
	today := clock.DateInJapan(time.Now())
	uploadResponse := staff.post("/photos", testimage.CreateBlankPNG(t, 64, 48))
	staff.post("/workrecords", api.WorkRecordInput{
		Layout: "full", Title: "車検整備", Make: "トヨタ", Model: "プリウス", Category: "inspection", PartsCost: 12000, LaborCost: 8000,
		PerformedOn: today, PhotoUrls: &[]string{decodeJSON[api.Photo](t, uploadResponse).URL},
	})
	staff.post("/coupons", api.CouponInput{
		Purpose: "inspection", Title: "早期予約割引", DiscountType: "amount", Value: 5000, Code: "SHAKEN5000",
		ValidFrom: today, ValidTo: today.AddDays(30), Active: true,
	})
}

func TestOwnerFindsTheRecordAndCouponOfAnOnboardedShop(t *testing.T) {
	t.Parallel()
	machipit := newInstallation(t)
	machipit.importAreas()
	machipit.runCommand("import-shops", resolvePath(t, shopFilePath), "--encoding", "shift_jis", "--purposes", "車検")
	machipit.runCommand("add-staff", "Staff@Example.com", "--shop", machipit.listShopIDs()[0])
	guest := machipit.startServer()

	publishRecordAndCoupon(t, guest.signIn("staff@example.com"))

	owner := guest.signIn("owner@example.com")
	home := decodeJSON[api.AreaList](t, owner.get("/areas?postalCode=1000001")).Items[0]
	position := fmt.Sprintf("lat=%f&lng=%f", home.Lat, home.Lng)
	records := decodeJSON[api.WorkRecordList](t, owner.get("/workrecords?model=Prius&"+position)).Items
	coupons := decodeJSON[api.CouponList](t, owner.get("/coupons?purpose=inspection&"+position)).Items
	require.Len(t, records, 1)
	require.Len(t, coupons, 1)
	assert.Equal(t, "神田モータース", records[0].Shop.Name)
	assert.Equal(t, "image/jpeg", http.DetectContentType(owner.get(records[0].PhotoUrls[0])))
	assert.Equal(t, "SHAKEN5000", coupons[0].Code)
}

func TestSecondAreaImportSaysThatNothingChanged(t *testing.T) {
	t.Parallel()
	machipit := newInstallation(t)
	require.Contains(t, machipit.importAreas(), "Areas: 4 added or updated")

	assert.Contains(t, machipit.importAreas(), "Nothing changed")
}

func TestDryRunCountsShopsAndWritesNone(t *testing.T) {
	t.Parallel()
	machipit := newInstallation(t)

	output := machipit.runCommand("import-shops", resolvePath(t, shopFilePath), "--encoding", "Shift_JIS", "--purposes", "repair", "--dry-run")

	assert.Contains(t, output, "1 added")
	assert.Empty(t, machipit.listShopIDs())
}

func TestShiftJISFileReadAsUTF8NamesTheFlag(t *testing.T) {
	t.Parallel()
	output := newInstallation(t).runFailingCommand("import-shops", resolvePath(t, shopFilePath), "--purposes", "repair")

	assert.Contains(t, output, "--encoding shift_jis")
}

func TestOneInvalidRowStopsTheWholeImport(t *testing.T) {
	t.Parallel()
	machipit := newInstallation(t)
	path := filepath.Join(t.TempDir(), "shops.csv")
	content := "name,address,phone,lat,lng\nKanda,Tokyo,03-0000-0001,35.69,139.75\nUmeda,Osaka,none,34.70,135.49\n"
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))

	output := machipit.runFailingCommand("import-shops", path, "--purposes", "repair")

	assert.Contains(t, output, `row 3, column "phone"`)
	assert.Empty(t, machipit.listShopIDs())
}
