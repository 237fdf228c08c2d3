// Package testimage builds image files for tests.
package testimage

import (
	"bytes"
	"image"
	"image/png"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/require"
)

// EncodePNG returns source as a PNG file.
func EncodePNG(t testing.TB, source image.Image) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, source))
	return file.Bytes()
}

// CreateBlankPNG returns a black PNG file of the given size.
func CreateBlankPNG(t testing.TB, width, height int) []byte {
	t.Helper()
	return EncodePNG(t, image.NewGray(image.Rect(0, 0, width, height)))
}

// CreateNoisePNG returns a PNG file of random saturated colours, the worst case for JPEG compression.
func CreateNoisePNG(t testing.TB, width, height int) []byte {
	t.Helper()
	random := rand.New(rand.NewPCG(1, 2))
	noise := image.NewRGBA(image.Rect(0, 0, width, height))
	for index := range noise.Pix {
		if isAlpha := index%4 == 3; isAlpha || random.IntN(2) == 1 {
			noise.Pix[index] = 0xFF
		}
	}
	return EncodePNG(t, noise)
}
