package main

import (
	"maps"
	"os"

	"github.com/caarlos0/env/v11"

	"machipit/server/internal/config"
)

type devSettings struct {
	config.Server
	PreviewOrigins []string `env:"PREVIEW_ORIGINS" envDefault:"http://localhost:8081,http://127.0.0.1:8081"`
}

// loadSettings reads the environment over defaults that only development has.
func loadSettings() (devSettings, error) {
	environment := map[string]string{
		"DATABASE_URL":     "postgres:///machipit_dev",
		"PHOTO_BUCKET_URL": "file://./.data/photos?create_dir=true&no_tmp_dir=true",
		"SIGN_IN_SECRET":   "a secret for development databases only",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	return env.ParseAsWithOptions[devSettings](env.Options{Environment: environment})
}
