package photo

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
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

// decodedPixels bounds the pixels that the process holds decoded at once, and with them its memory.
var decodedPixels = semaphore.NewWeighted(maxPixelCount)

// encodeVariants returns the JPEG file of each variant. The encoder writes no metadata.
func encodeVariants(ctx context.Context, content io.Reader) (map[Variant][]byte, error) {
	source, err := readUpload(content)
	if err != nil {
		return nil, err
	}
	if err := decodedPixels.Acquire(ctx, source.pixelCount); err != nil {
		return nil, fmt.Errorf("wait for other photos to be decoded: %w", err)
	}
	defer decodedPixels.Release(source.pixelCount)

	decoded, err := source.decode()
	if err != nil {
		return nil, errUnreadable
	}
	resized := imaging.Fit(decoded, fullMaxEdge, fullMaxEdge, imaging.CatmullRom)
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

// encodeJPEG draws source over white, since JPEG has no transparency.
func encodeJPEG(source image.Image, quality int) ([]byte, error) {
	bounds := source.Bounds()
	canvas := image.NewRGBA(bounds)
	draw.Draw(canvas, bounds, image.NewUniform(color.White), image.Point{}, draw.Src)
	draw.Draw(canvas, bounds, source, bounds.Min, draw.Over)

	var file bytes.Buffer
	if err := jpeg.Encode(&file, canvas, &jpeg.Options{Quality: quality}); err != nil {
		return nil, fmt.Errorf("encode JPEG of size %v: %w", bounds.Size(), err)
	}
	return file.Bytes(), nil
}
