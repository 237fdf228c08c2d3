// Package config reads the server's settings from the environment.
package config

import (
	"fmt"
	"log/slog"
	"net/netip"

	"github.com/caarlos0/env/v11"
)

// Storage locates the data. Every command needs it.
type Storage struct {
	DatabaseURL    string `env:"DATABASE_URL,notEmpty"`
	PhotoBucketURL string `env:"PHOTO_BUCKET_URL" envDefault:"file://./photos?create_dir=true&no_tmp_dir=true"`
}

// Server holds the settings of the HTTP server and its workers.
type Server struct {
	Storage
	HTTPAddr       string         `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
	SignIn         SignIn
}

// Load reads one of this package's structs from the environment.
func Load[Settings any]() (Settings, error) {
	settings, err := env.ParseAs[Settings]()
	if err != nil {
		return settings, fmt.Errorf("read configuration: %w", err)
	}
	return settings, nil
}
