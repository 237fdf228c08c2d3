package httpapi_test

import (
	"bytes"
	"image"
	"image/color"
	"image/gif"
	"image/jpeg"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/api"
	"machipit/server/test/testimage"
	"machipit/server/test/testserver"
)

// roundTripPhoto uploads content as staff and downloads both variants as a guest.
func roundTripPhoto(t *testing.T, content []byte) (full, thumbnail testserver.Response) {
	server := testserver.New(t)
	uploaded := testserver.Decode[api.Photo](server.AsStaffOfNewShop().UploadPhoto(content))
	return server.AsGuest().Get(uploaded.URL), server.AsGuest().Get(uploaded.ThumbnailURL)
}

func decodePhoto(t *testing.T, response testserver.Response) image.Image {
	decoded, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return decoded
}

func getLuminance(source image.Image, x, y int) int {
	return int(color.GrayModel.Convert(source.At(x, y)).(color.Gray).Y)
}

// readRotatedPhoto returns a 64x32 JPEG, white on the left and black on the right, with EXIF orientation 6 and GPS tags.
func readRotatedPhoto(t *testing.T) []byte {
	content, err := os.ReadFile("testdata/orientation_6_with_gps.jpg")
	require.NoError(t, err)
	require.Contains(t, string(content), "Exif")
	return content
}

func TestPhotoWithEXIFOrientationIsStoredUpright(t *testing.T) {
	t.Parallel()
	full, _ := roundTripPhoto(t, readRotatedPhoto(t))

	stored := decodePhoto(t, full)
	assert.Equal(t, image.Pt(32, 64), stored.Bounds().Size())
	assert.InDelta(t, 255, getLuminance(stored, 16, 8), 5)
	assert.InDelta(t, 0, getLuminance(stored, 16, 56), 5)
}

func TestPhotoWithCorruptEXIFIsStoredUnrotated(t *testing.T) {
	t.Parallel()
	content := readRotatedPhoto(t)
	_, exifData, _ := bytes.Cut(content, []byte("Exif\x00\x00"))
	copy(exifData, "corrupt")

	full, _ := roundTripPhoto(t, content)

	assert.Equal(t, image.Pt(64, 32), decodePhoto(t, full).Bounds().Size())
}

func TestStoredPhotoHasNoMetadata(t *testing.T) {
	t.Parallel()
	full, thumbnail := roundTripPhoto(t, readRotatedPhoto(t))

	assert.NotContains(t, string(full.Body), "Exif")
	assert.NotContains(t, string(thumbnail.Body), "Exif")
}

func TestPhotosAreCachedAsImmutable(t *testing.T) {
	t.Parallel()
	full, thumbnail := roundTripPhoto(t, testimage.CreateBlankPNG(t, 8, 8))

	assert.Contains(t, full.Header.Get("Cache-Control"), "immutable")
	assert.Contains(t, thumbnail.Header.Get("Cache-Control"), "immutable")
}

func TestLargePhotoIsShrunk(t *testing.T) {
	t.Parallel()
	full, thumbnail := roundTripPhoto(t, testimage.CreateBlankPNG(t, 2000, 1500))

	assert.Equal(t, image.Pt(1600, 1200), decodePhoto(t, full).Bounds().Size())
	assert.Equal(t, image.Pt(696, 522), decodePhoto(t, thumbnail).Bounds().Size())
}

func TestThumbnailOfNoiseIsAtMost40KB(t *testing.T) {
	t.Parallel()
	for _, edge := range []int{464, 696, 1600} {
		_, thumbnail := roundTripPhoto(t, testimage.CreateNoisePNG(t, edge, edge))

		thumbnail.RequireStatus(http.StatusOK)
		assert.LessOrEqual(t, len(thumbnail.Body), 40_000, "edge %d", edge)
	}
}

func TestThumbnailOfANoisyPortraitFillsACardAt2x(t *testing.T) {
	t.Parallel()
	_, thumbnail := roundTripPhoto(t, testimage.CreateNoisePNG(t, 1200, 1600))

	assert.GreaterOrEqual(t, decodePhoto(t, thumbnail).Bounds().Dx(), 464)
}

func TestTransparentPhotoGetsAWhiteBackground(t *testing.T) {
	t.Parallel()
	full, _ := roundTripPhoto(t, testimage.EncodePNG(t, image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	assert.Equal(t, 255, getLuminance(decodePhoto(t, full), 4, 4))
}

func TestPhotoOverThePixelLimitIsRefusedFromItsHeader(t *testing.T) {
	t.Parallel()
	header := testimage.CreateBlankPNG(t, 4000, 4000)[:64]

	testserver.New(t).AsStaffOfNewShop().UploadPhoto(header).RequireProblem(http.StatusRequestEntityTooLarge, "photo_too_large")
}

func TestPhotoOverTheByteLimitIsRefused(t *testing.T) {
	t.Parallel()
	content := make([]byte, 10<<20+1)

	testserver.New(t).AsStaffOfNewShop().UploadPhoto(content).RequireStatus(http.StatusRequestEntityTooLarge)
}

func TestPhotoOverTheByteLimitIsRefusedWithoutAContentLength(t *testing.T) {
	t.Parallel()
	staff := testserver.New(t).AsStaffOfNewShop().WithHeader("Transfer-Encoding", "chunked")

	staff.UploadPhoto(make([]byte, 10<<20+1)).RequireProblem(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestFileThatIsNoCompleteJPEGOrPNGIsRefused(t *testing.T) {
	t.Parallel()
	staff := testserver.New(t).AsStaffOfNewShop()
	var gifFile bytes.Buffer
	require.NoError(t, gif.Encode(&gifFile, image.NewGray(image.Rect(0, 0, 8, 8)), nil))

	for _, content := range [][]byte{[]byte("<svg/>"), gifFile.Bytes(), testimage.CreateNoisePNG(t, 64, 64)[:200]} {
		staff.UploadPhoto(content).RequireProblem(http.StatusBadRequest, "photo_unreadable")
	}
}

func TestOwnerCannotUploadAPhoto(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	server.AsUser(server.CreateOwner()).UploadPhoto(testimage.CreateBlankPNG(t, 8, 8)).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestUnknownPhotoIsNotFound(t *testing.T) {
	t.Parallel()
	testserver.New(t).AsGuest().Get("/photos/"+strings.Repeat("0", 32)).RequireProblem(http.StatusNotFound, "not_found")
}
