package config

import "time"

// Production adds the outside services, which the dev entry replaces with stand-ins.
type Production struct {
	Server
	SMTP SMTP
	APNs APNs
	FCM  FCM
}

// SMTP locates the mail server. Security is "starttls", "tls" or "none".
type SMTP struct {
	Host     string        `env:"SMTP_HOST,notEmpty"`
	Port     int           `env:"SMTP_PORT" envDefault:"587"`
	Security string        `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string        `env:"SMTP_USERNAME"`
	Password string        `env:"SMTP_PASSWORD"`
	From     string        `env:"SMTP_FROM,notEmpty"`
	Timeout  time.Duration `env:"SMTP_TIMEOUT" envDefault:"5s"`
}

// APNs holds Apple's token-based credentials. Pushes to iOS are off while KeyFile is empty.
type APNs struct {
	KeyFile string `env:"APNS_KEY_FILE"`
	KeyID   string `env:"APNS_KEY_ID"`
	TeamID  string `env:"APNS_TEAM_ID"`
	Topic   string `env:"APNS_TOPIC"`
	URL     string `env:"APNS_URL" envDefault:"https://api.push.apple.com"`
}

// FCM locates Google's service account key. Pushes to Android are off while CredentialsFile is empty.
type FCM struct {
	CredentialsFile string `env:"FCM_CREDENTIALS_FILE"`
	URL             string `env:"FCM_URL" envDefault:"https://fcm.googleapis.com"`
}

// LoadProduction reads and validates the settings of the serve command.
func LoadProduction() (Production, error) {
	settings, err := Load[Production]()
	if err != nil {
		return settings, err
	}
	return settings, settings.SignIn.validate()
}
