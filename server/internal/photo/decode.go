package photo

import (
	"bytes"
	"fmt"
	"image"
	"image/png"
	"io"

	"github.com/kovidgoyal/imaging"

	"machipit/server/internal/apperror"
)

const (
	// MaxByteCount is the size limit of an uploaded file.
	MaxByteCount = 10 << 20
	// maxPixelCount admits a 12-megapixel camera original. The app shrinks photos well below it.
	maxPixelCount = 13_000_000
)

var (
	errUnreadable = apperror.New(apperror.Invalid, "photo_unreadable")
	errTooLarge   = &apperror.Error{Kind: apperror.TooLarge, Code: "photo_too_large", Params: apperror.Params{
		"Megabytes": MaxByteCount >> 20, "Megapixels": maxPixelCount / 1_000_000,
	}}
)

// upload is a JPEG or PNG file within the limits, of which only the header has been parsed.
type upload struct {
	content    []byte
	format     string
	pixelCount int64
}

func readUpload(reader io.Reader) (upload, error) {
	content, err := io.ReadAll(io.LimitReader(reader, MaxByteCount+1))
	if err != nil {
		return upload{}, fmt.Errorf("read photo: %w", err)
	}
	if len(content) > MaxByteCount {
		return upload{}, errTooLarge
	}
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	pixelCount := int64(header.Width) * int64(header.Height)
	if err != nil || pixelCount == 0 || (format != "jpeg" && format != "png") {
		return upload{}, errUnreadable
	}
	if pixelCount > maxPixelCount {
		return upload{}, errTooLarge
	}
	return upload{content: content, format: format, pixelCount: pixelCount}, nil
}

// decode returns the pixels. A JPEG's EXIF orientation and colour profile are applied.
func (u upload) decode() (image.Image, error) {
	if u.format == "png" {
		// imaging.Decode allocates every frame of an animated PNG, which pixelCount does not bound.
		return png.Decode(bytes.NewReader(u.content))
	}
	return imaging.Decode(bytes.NewReader(u.content), imaging.Backends(imaging.GO_IMAGE))
}
