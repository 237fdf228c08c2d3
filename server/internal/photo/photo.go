// Package photo stores uploaded images as upright JPEG files without metadata, each with a thumbnail.
package photo

import (
	"crypto/rand"
	"encoding/hex"
	"time"

	"machipit/server/internal/entity"
)

const idByteCount = 16

// Photo is an immutable image. Its files are in the bucket, one per Variant.
type Photo struct {
	ID        string     // 32 random hexadecimal digits.
	ShopID    *entity.ID // The uploader; nil for an image that the operator published.
	CreatedAt time.Time
}

// Variant is one stored size of a photo.
type Variant string

// The variants.
const (
	Full      Variant = "full"
	Thumbnail Variant = "thumbnail"
)

var variants = []Variant{Full, Thumbnail}

func generateID() string {
	idBytes := make([]byte, idByteCount)
	rand.Read(idBytes)
	return hex.EncodeToString(idBytes)
}

// getBucketKey spreads the files over 256 prefixes, which keeps a directory bucket's directories small.
func getBucketKey(photoID string, variant Variant) string {
	return string(variant) + "/" + photoID[:2] + "/" + photoID + ".jpg"
}
