package demo

import (
	"bytes"
	"context"
	"embed"
	"fmt"
	"strings"
)

// artFiles holds the output of `npm run dev:art`.
//
//go:embed art
var artFiles embed.FS

// picture is a file of art/ that has been stored as a photo.
type picture struct {
	fileName string
	photoID  string
}

func (p picture) hasPrefix(prefix string) bool {
	return strings.HasPrefix(p.fileName, prefix)
}

func (s *seeder) storePictures(ctx context.Context) error {
	entries, err := artFiles.ReadDir("art")
	if err != nil {
		return err
	}
	for _, entry := range entries {
		content, err := artFiles.ReadFile("art/" + entry.Name())
		if err != nil {
			return err
		}
		stored, err := s.services.Photos.Store(ctx, nil, bytes.NewReader(content))
		if err != nil {
			return fmt.Errorf("store %s: %w", entry.Name(), err)
		}
		s.pictures = append(s.pictures, picture{fileName: entry.Name(), photoID: stored.ID})
	}
	return nil
}

// takePhotoID returns the least recently used picture whose file name starts with prefix.
func (s *seeder) takePhotoID(prefix string) string {
	return takeNextMatch(s.pictures, func(candidate picture) bool { return candidate.hasPrefix(prefix) }).photoID
}

func (s *seeder) takePhotoIDs(prefixes []string) []string {
	photoIDs := make([]string, len(prefixes))
	for index, prefix := range prefixes {
		photoIDs[index] = s.takePhotoID(prefix)
	}
	return photoIDs
}
