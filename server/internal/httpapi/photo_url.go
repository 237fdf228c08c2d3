package httpapi

import "strings"

const photoPathPrefix = "/photos/"

func toPhotoURL(photoID string) string {
	return photoPathPrefix + photoID
}

func toPhotoID(photoURL string) string {
	return strings.TrimPrefix(photoURL, photoPathPrefix)
}

func toThumbnailURL(photoID string) string {
	return toPhotoURL(photoID) + "/thumbnail"
}

// toFirstThumbnailURL returns nil when there is no photo.
func toFirstThumbnailURL(photoIDs []string) *string {
	if len(photoIDs) == 0 {
		return nil
	}
	return new(toThumbnailURL(photoIDs[0]))
}
