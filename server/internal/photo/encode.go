package photo

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"io"

	"github.com/kovidgoyal/imaging"
	"golang.org/x/sync/semaphore"
)

const (
	fullMaxEdge           = 1600
	fullQuality           = 82
	thumbnailMaxByteCount = 40_000
)

// thumbnailSettings are tried in order until the file fits thumbnailMaxByteCount. A width of 464
// pixels fills the app's widest card, 232 points, at 2x. The last setting fits even pure noise.
var thumbnailSettings = []struct{ width, quality int }{
	{696, 75}, {580, 70}, {464, 70}, {464, 50}, {464, 30}, {464, 15}, {232, 30},
}

// decodeLock lets the process hold one decoded photo at a time, which bounds its memory.
// Unlike with a mutex, a waiting request stops at its timeout.
var decodeLock = semaphore.NewWeighted(1)

// encodeVariants returns the JPEG file of each variant. The encoder writes no metadata.
func encodeVariants(ctx context.Context, content io.Reader) (map[Variant][]byte, error) {
	source, err := readUpload(content)
	if err != nil {
		return nil, err
	}
	if err := decodeLock.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer decodeLock.Release(1)

	resized, err := source.decode(fullMaxEdge)
	if err != nil {
		return nil, errUnreadable
	}
	fullFile, err := encodeJPEG(resized, fullQuality)
	if err != nil {
		return nil, err
	}
	thumbnailFile, err := encodeThumbnail(resized)
	if err != nil {
		return nil, err
	}
	return map[Variant][]byte{Full: fullFile, Thumbnail: thumbnailFile}, nil
}

// encodeThumbnail crops source to between 1:1 and 2:1, the shapes in which lists show it, and shrinks it.
func encodeThumbnail(source image.Image) (file []byte, err error) {
	size := source.Bounds().Size()
	cropped := imaging.CropCenter(source, min(size.X, 2*size.Y), min(size.Y, size.X))
	for _, setting := range thumbnailSettings {
		file, err = encodeJPEG(imaging.Fit(cropped, setting.width, setting.width, imaging.CatmullRom), setting.quality)
		if err != nil || len(file) <= thumbnailMaxByteCount {
			break
		}
	}
	return file, err
}

func encodeJPEG(source image.Image, quality int) ([]byte, error) {
	var file bytes.Buffer
	// The encoder has a fast path for NRGBA, and none for the NRGB that resizing returns.
	if err := imaging.Encode(&file, imaging.AsNRGBA(source), imaging.JPEG, imaging.JPEGQuality(quality)); err != nil {
		return nil, fmt.Errorf("encode JPEG of size %v: %w", source.Bounds().Size(), err)
	}
	return file.Bytes(), nil
}
