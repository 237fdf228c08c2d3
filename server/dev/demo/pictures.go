package demo

import "context"

type picture struct{}

// The demo data has no pictures yet.
func (s *seeder) storePictures(context.Context) error { return nil }

func (s *seeder) takePhotoIDs([]string) []string { return nil }
