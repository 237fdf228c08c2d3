package testserver

import (
	"machipit/server/api"
	"machipit/server/test/testimage"
)

// UploadPhoto sends content to POST /photos.
func (c Client) UploadPhoto(content []byte) Response {
	return c.WithHeader("Content-Type", "application/octet-stream").Post("/photos", content)
}

// CreatePhoto uploads a small image and returns its URL.
func (c Client) CreatePhoto() string {
	c.server.t.Helper()
	return Decode[api.Photo](c.UploadPhoto(testimage.CreateBlankPNG(c.server.t, 8, 8))).URL
}

// AsStaffOfNewShop returns a client of a new shop's staff.
func (s *Server) AsStaffOfNewShop() Client {
	s.t.Helper()
	return s.AsUser(s.CreateStaff(s.CreateShop()))
}
