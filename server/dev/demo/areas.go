package demo

import (
	"encoding/json"
	"fmt"
	"os"

	"machipit/server/internal/area"
)

// areaFilePath is relative to the server directory. dev/scripts/buildAreaFile.ts writes the file.
const areaFilePath = ".data/areas.json"

func readAreaFile() ([]area.Area, []area.PostalCode, error) {
	content, err := os.ReadFile(areaFilePath)
	if err != nil {
		return nil, nil, fmt.Errorf("%w\nRun `npm run dev:areas` in the project root to create it", err)
	}
	var file struct {
		Areas       []area.Area
		PostalCodes []area.PostalCode
	}
	if err := json.Unmarshal(content, &file); err != nil {
		return nil, nil, fmt.Errorf("parse %s: %w", areaFilePath, err)
	}
	return file.Areas, file.PostalCodes, nil
}
