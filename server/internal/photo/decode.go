package photo

import (
	"bytes"
	"errors"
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
		return upload{}, errors.Join(errUnreadable, err)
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

// decode returns the upright, opaque pixels, shrunk to at most maxEdge a side.
// Shrinking comes first, so that no later step copies the full-size image.
func (u upload) decode(maxEdge int) (image.Image, error) {
	if u.format == "jpeg" {
		return decodeJPEG(u.content, maxEdge)
	}
	return decodePNG(u.content, maxEdge)
}

// decodeJPEG applies the file's colour profile and EXIF orientation.
func decodeJPEG(content []byte, maxEdge int) (image.Image, error) {
	decoded, _, err := imaging.DecodeAll(bytes.NewReader(content), imaging.Backends(imaging.GO_IMAGE), imaging.AutoOrientation(false))
	if err != nil {
		return nil, err
	}
	resized := imaging.Fit(decoded.SingleFrame(), maxEdge, maxEdge, imaging.CatmullRom)
	if transform, found := transformByOrientation[readOrientation(decoded.Metadata)]; found {
		return transform(resized), nil
	}
	return resized, nil
}

// decodePNG draws the image on white.
func decodePNG(content []byte, maxEdge int) (image.Image, error) {
	// imaging.Decode allocates every frame of an animated PNG, which maxPixelCount does not bound.
	decoded, err := png.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	resized := imaging.Fit(decoded, maxEdge, maxEdge, imaging.CatmullRom)
	canvas := image.NewRGBA(resized.Bounds())
	draw.Draw(canvas, canvas.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(canvas, canvas.Rect, resized, image.Point{}, draw.Over)
	return canvas, nil
}
