package locale

import (
	"encoding/json"
	"io/fs"
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func readMessageIDs(t *testing.T, language Language) []string {
	paths, err := fs.Glob(messageFiles, "messages/*."+string(language)+".json")
	require.NoError(t, err)
	var messageIDs []string
	for _, path := range paths {
		content, err := messageFiles.ReadFile(path)
		require.NoError(t, err)
		var messages map[string]string
		require.NoError(t, json.Unmarshal(content, &messages))
		messageIDs = slices.AppendSeq(messageIDs, maps.Keys(messages))
	}
	slices.Sort(messageIDs)
	return messageIDs
}

func TestEveryMessageExistsInBothLanguages(t *testing.T) {
	assert.Equal(t, readMessageIDs(t, English), readMessageIDs(t, Japanese))
}

func TestNoMessageIsDefinedTwice(t *testing.T) {
	assert.Equal(t, slices.Compact(readMessageIDs(t, English)), readMessageIDs(t, English))
}

func TestParseAcceptLanguage(t *testing.T) {
	for header, expected := range map[string]Language{
		"ja": Japanese, "ja-JP,en;q=0.5": Japanese, "en-US,ja;q=0.5": English, "fr": English, "": English, ";;": English,
	} {
		assert.Equal(t, expected, ParseAcceptLanguage(header), header)
	}
}

func TestFormatSlotUsesJapanTime(t *testing.T) {
	slot := time.Date(2027, 2, 10, 6, 0, 0, 0, time.UTC)

	assert.Equal(t, "Wed, Feb 10, 15:00", English.FormatSlot(slot))
	assert.Equal(t, "2月10日(水) 15:00", Japanese.FormatSlot(slot))
}
