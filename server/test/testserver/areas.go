package testserver

import "machipit/server/internal/area"

// CreateArea inserts an area, Chiyoda-ku by default, and links postalCode to it.
func (s *Server) CreateArea(postalCode string, overrides ...func(*area.Area)) area.Area {
	created := insertRow(s, area.Area{
		ID: "13101", Prefecture: "東京都", PrefectureEn: "Tokyo", City: "千代田区", CityEn: "Chiyoda-ku", CityKana: "チヨダク",
		Lat: Chiyoda.Lat, Lng: Chiyoda.Lng,
	}, overrides)
	insertRow(s, area.PostalCode{Code: postalCode, AreaID: created.ID}, nil)
	return created
}
