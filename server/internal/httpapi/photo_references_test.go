package httpapi_test

import (
	"net/http"
	"path"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/api"
	"machipit/server/internal/ad"
	"machipit/server/internal/article"
	"machipit/server/internal/shop"
	"machipit/server/internal/workrecord"
	"machipit/server/test/testserver"
)

func removeUnreferencedPhotosAfter(t *testing.T, server *testserver.Server, elapsed time.Duration) {
	server.Clock.Set(testserver.StartTime.Add(elapsed))
	require.NoError(t, server.Handler.Photos.RemoveUnreferenced(t.Context()))
}

func TestShopCannotAttachAnotherShopsUpload(t *testing.T) {
	t.Parallel()
	console := newShopConsole(t)
	foreignPhotos := testserver.Object{"photoUrls": []string{console.AsStaffOfNewShop().CreatePhoto()}}
	recordPath := "/workrecords/" + console.CreateWorkRecord(console.shop).ID.String()

	console.saveProfile(foreignPhotos).RequireFieldError("photoUrls", "photo_not_attachable")
	console.publishRecord(foreignPhotos).RequireFieldError("photoUrls", "photo_not_attachable")
	console.staff.Put(recordPath, newWorkRecordInput(foreignPhotos)).RequireFieldError("photoUrls", "photo_not_attachable")
}

func TestEditKeepsAPhotoThatTheRowAlreadyHas(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	photoURL := server.AsStaffOfNewShop().CreatePhoto()
	staffShop := server.CreateShop(func(row *shop.Shop) { row.PhotoIDs = []string{path.Base(photoURL)} })
	record := server.CreateWorkRecord(staffShop, func(row *workrecord.WorkRecord) { row.PhotoIDs = staffShop.PhotoIDs })
	staff := server.AsUser(server.CreateStaff(staffShop))
	photos := testserver.Object{"photoUrls": []string{photoURL}}

	savedShop := testserver.Decode[api.Shop](staff.Put("/shops/"+staffShop.ID.String(), newShopInput(photos)))
	savedRecord := testserver.Decode[api.WorkRecord](staff.Put("/workrecords/"+record.ID.String(), newWorkRecordInput(photos)))

	assert.Equal(t, []string{photoURL}, savedShop.PhotoUrls)
	assert.Equal(t, []string{photoURL}, savedRecord.PhotoUrls)
}

func TestUnreferencedPhotoIsRemovedAfterADay(t *testing.T) {
	t.Parallel()
	console := newShopConsole(t)
	photoURL := console.staff.CreatePhoto()

	removeUnreferencedPhotosAfter(t, console.Server, 25*time.Hour)

	console.staff.Get(photoURL).RequireStatus(http.StatusNotFound)
	console.staff.Get(photoURL + "/thumbnail").RequireStatus(http.StatusNotFound)
	console.saveProfile(testserver.Object{"photoUrls": []string{photoURL}}).RequireFieldError("photoUrls", "photo_not_attachable")
}

func TestOneRunRemovesSeveralBatchesOfUnreferencedPhotos(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	insertion := "INSERT INTO photos (id, created_at) SELECT md5(number::text), ? FROM generate_series(1, 450) AS number"
	require.NoError(t, server.DB.Exec(insertion, testserver.StartTime).Error)

	removeUnreferencedPhotosAfter(t, server, 25*time.Hour)

	assert.Zero(t, server.CountRows("photos"))
}

func TestUnreferencedPhotoIsKeptForADay(t *testing.T) {
	t.Parallel()
	console := newShopConsole(t)
	photoURL := console.staff.CreatePhoto()

	removeUnreferencedPhotosAfter(t, console.Server, 23*time.Hour)

	console.staff.Get(photoURL).RequireStatus(http.StatusOK)
}

func TestReferencedPhotosAreKept(t *testing.T) {
	t.Parallel()
	console := newShopConsole(t)
	shopURL, recordURL := console.staff.CreatePhoto(), console.staff.CreatePhoto()
	coverURL, bannerURL := console.staff.CreatePhoto(), console.staff.CreatePhoto()
	console.saveProfile(testserver.Object{"photoUrls": []string{shopURL}}).RequireStatus(http.StatusOK)
	console.publishRecord(testserver.Object{"photoUrls": []string{recordURL}}).RequireStatus(http.StatusCreated)
	require.NoError(t, console.DB.Create(&article.Article{CoverPhotoID: new(path.Base(coverURL))}).Error)
	require.NoError(t, console.DB.Create(&ad.AdSlot{PhotoID: path.Base(bannerURL), TargetURL: "https://example.com"}).Error)

	removeUnreferencedPhotosAfter(t, console.Server, 25*time.Hour)

	for _, photoURL := range []string{shopURL, recordURL, coverURL, bannerURL} {
		console.staff.Get(photoURL).RequireStatus(http.StatusOK)
	}
}
