package photo

import (
	"image"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta"
	"github.com/rwcarlsen/goexif/exif"
)

const uprightOrientation = 1

// transformByOrientation maps an EXIF orientation to the transform that makes the image upright.
var transformByOrientation = map[int]func(image.Image) image.Image{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

// readOrientation treats a missing or unreadable tag as upright, as image viewers do.
func readOrientation(metadata *meta.Data) int {
	// With an error, tags still holds the readable part of the EXIF data, if there is one.
	tags, _ := metadata.Exif()
	if tags == nil {
		return uprightOrientation
	}
	tag, err := tags.Get(exif.Orientation)
	if err != nil {
		return uprightOrientation
	}
	orientation, err := tag.Int(0)
	if err != nil {
		return uprightOrientation
	}
	return orientation
}
