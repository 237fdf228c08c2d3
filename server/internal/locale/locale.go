// Package locale translates the text that the server shows to users.
// Each feature has its own pair of files in messages/.
package locale

import (
	"embed"
	"fmt"
	"io/fs"
	"log/slog"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
)

// Language is a supported language code.
type Language string

// The supported languages.
const (
	Japanese Language = "ja"
	English  Language = "en"
)

//go:embed messages/*.json
var messageFiles embed.FS

var (
	bundle  = mustLoadBundle()
	matcher = language.NewMatcher([]language.Tag{language.English, language.Japanese})
)

// ParseAcceptLanguage returns the best match for an Accept-Language header, English by default.
func ParseAcceptLanguage(header string) Language {
	_, index := language.MatchStrings(matcher, header)
	return []Language{English, Japanese}[index]
}

// Translate renders the message messageID with the template values in params.
func (l Language) Translate(messageID string, params map[string]any) string {
	text, err := i18n.NewLocalizer(bundle, string(l)).
		Localize(&i18n.LocalizeConfig{MessageID: messageID, TemplateData: params})
	if err != nil {
		slog.Error("translate message", "message_id", messageID, "error", err)
		return messageID
	}
	return text
}

func mustLoadBundle() *i18n.Bundle {
	bundle := i18n.NewBundle(language.English)
	paths, err := fs.Glob(messageFiles, "messages/*.json")
	if err != nil {
		panic(err)
	}
	for _, path := range paths {
		if _, err := bundle.LoadMessageFileFS(messageFiles, path); err != nil {
			panic(fmt.Errorf("load %s: %w", path, err))
		}
	}
	return bundle
}
