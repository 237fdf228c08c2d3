package photo

import (
	"bytes"
	"fmt"
	"image"
	"image/draw"
	"image/png"
	"io"

	"github.com/kovidgoyal/imaging"

	"machipit/server/internal/apperror"
)

const (
	// maxByteCount is the size limit of an uploaded file.
	maxByteCount = 10 << 20
	// maxPixelCount admits a 12-megapixel camera original. The app shrinks photos well below it.
	maxPixelCount = 13_000_000
)

var (
	errUnreadable = apperror.New(apperror.Invalid, "photo_unreadable")
	errTooLarge   = &apperror.Error{Kind: apperror.TooLarge, Code: "photo_too_large", Params: apperror.Params{
		"Megabytes": maxByteCount >> 20, "Megapixels": maxPixelCount / 1_000_000,
	}}
)

// upload is a JPEG or PNG file within the limits, of which only the header has been parsed.
type upload struct {
	content []byte
	format  string
}

func readUpload(reader io.Reader) (upload, error) {
	content, err := io.ReadAll(io.LimitReader(reader, maxByteCount+1))
	if err != nil {
		return upload{}, fmt.Errorf("read photo: %w", err)
	}
	if len(content) > maxByteCount {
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
	return upload{content: content, format: format}, nil
}

// decode returns the opaque pixels. A JPEG's EXIF orientation and colour profile are applied.
func (u upload) decode() (image.Image, error) {
	if u.format == "jpeg" {
		return imaging.Decode(bytes.NewReader(u.content), imaging.Backends(imaging.GO_IMAGE))
	}
	// imaging.Decode allocates every frame of an animated PNG, which maxPixelCount does not bound.
	decoded, err := png.Decode(bytes.NewReader(u.content))
	if err != nil {
		return nil, err
	}
	canvas := image.NewRGBA(decoded.Bounds())
	draw.Draw(canvas, canvas.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(canvas, canvas.Rect, decoded, image.Point{}, draw.Over)
	return canvas, nil
}
