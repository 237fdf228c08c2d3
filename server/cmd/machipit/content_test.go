package main

import (
	"bytes"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"

	"machipit/server/api"
	"machipit/server/internal/application"
	"machipit/server/internal/review"
	"machipit/server/test/testdb"
	"machipit/server/test/testimage"
	"machipit/server/test/testserver"
)

const (
	publishArticleLine = "publish-article oil.md --language en --summary Intervals"
	publishAdLine      = "publish-ad banner.png --placement home --url HTTPS://example.com/tires --alt Tires"
)

// contentFixture is a server that shares its database and photo bucket with the commands.
type contentFixture struct {
	*testserver.Server
	t *testing.T
}

func newContentFixture(t *testing.T) contentFixture {
	databaseURL, bucketURL := testdb.Create(t), "file://"+t.TempDir()
	t.Setenv("DATABASE_URL", databaseURL)
	t.Setenv("PHOTO_BUCKET_URL", bucketURL)
	t.Chdir(t.TempDir())
	for name, content := range map[string][]byte{
		"oil.md":     []byte("# Oil changes\n\nEvery *5,000 km*."),
		"banner.png": testimage.CreateBlankPNG(t, 160, 50),
		"square.png": testimage.CreateBlankPNG(t, 50, 50),
	} {
		require.NoError(t, os.WriteFile(name, content, 0o600))
	}
	bucket, err := blob.OpenBucket(t.Context(), bucketURL)
	require.NoError(t, err)
	return contentFixture{t: t, Server: testserver.New(t, func(dependencies *application.Dependencies) {
		dependencies.Database, dependencies.Bucket = testdb.Open(t, databaseURL), bucket
	})}
}

func (f contentFixture) executeLine(commandLine string) (string, error) {
	var output bytes.Buffer
	root := newRootCommand()
	root.SetArgs(strings.Fields(commandLine))
	root.SetOut(&output)
	root.SetErr(f.t.Output())
	err := root.ExecuteContext(f.t.Context())
	return output.String(), err
}

func (f contentFixture) requireOutput(commandLine string) string {
	output, err := f.executeLine(commandLine)
	require.NoError(f.t, err)
	return output
}

// createReportedReview inserts review 1 of shop 1 and reports it.
func (f contentFixture) createReportedReview(text string) {
	reported := f.CreateReview(f.CreateOwner(), f.CreateShop(), func(row *review.Review) { row.Text = text })
	body := testserver.Object{"targetType": "review", "targetId": reported.ID, "reason": "spam"}
	f.AsUser(f.CreateOwner()).Post("/reports", body).RequireStatus(http.StatusNoContent)
}

func TestPublishedArticleIsServedWithItsCover(t *testing.T) {
	fixture := newContentFixture(t)

	assert.Equal(t, "Published article 1.\n", fixture.requireOutput(publishArticleLine+" --cover square.png"))

	served := testserver.Decode[api.Article](fixture.AsGuest().Get("/articles/1"))
	assert.Equal(t, "Oil changes", served.Title)
	assert.Equal(t, "<p>Every <em>5,000 km</em>.</p>\n", served.Body)
	fixture.AsGuest().Get(*served.CoverURL).RequireStatus(http.StatusOK)
}

func TestPublishedAdIsServedWithItsBanner(t *testing.T) {
	fixture := newContentFixture(t)

	assert.Equal(t, "Published ad 1.\n", fixture.requireOutput(publishAdLine))

	served := testserver.Decode[api.AdSlotList](fixture.AsGuest().Get("/ads?placement=home")).Items[0]
	assert.Equal(t, "https://example.com/tires", served.TargetURL)
	fixture.AsGuest().Get(served.ImageURL).RequireStatus(http.StatusOK)
}

func TestListedContentDisappearsAfterItsCommand(t *testing.T) {
	for commandLine, list := range map[string]struct{ commandLine, text string }{
		"remove-article 1":         {"list-articles", "Oil changes"},
		"remove-ad 1":              {"list-ads", "Tires"},
		"hide-review 1":            {"list-reports", "Cheap watches"},
		"dismiss-reports review 1": {"list-reports", "Cheap watches"},
	} {
		t.Run(commandLine, func(t *testing.T) {
			fixture := newContentFixture(t)
			fixture.requireOutput(publishArticleLine)
			fixture.requireOutput(publishAdLine)
			fixture.createReportedReview("Cheap watches")
			assert.Contains(t, fixture.requireOutput(list.commandLine), list.text)

			fixture.requireOutput(commandLine)

			assert.NotContains(t, fixture.requireOutput(list.commandLine), list.text)
		})
	}
}

func TestHideReviewCanBeUndone(t *testing.T) {
	fixture := newContentFixture(t)
	fixture.createReportedReview("A fair review")
	fixture.requireOutput("hide-review 1")

	fixture.requireOutput("hide-review 1 --undo")

	assert.Equal(t, 1, testserver.Decode[api.Shop](fixture.AsGuest().Get("/shops/1")).ReviewCount)
}

func TestListReportsPrintsNoControlCharacter(t *testing.T) {
	fixture := newContentFixture(t)
	fixture.createReportedReview("最悪\x1b[2J\u009b\u202e\r\n\tend")

	assert.Contains(t, fixture.requireOutput("list-reports"), "最悪\uFFFD[2J\uFFFD\uFFFD   end\n")
}

func TestFailedContentCommandNamesTheCause(t *testing.T) {
	fixture := newContentFixture(t)
	for commandLine, expected := range map[string]string{
		"publish-article oil.md":                                                       `required flag(s) "language", "summary"`,
		publishArticleLine + " --language fr":                                          `language "fr" must be ja or en`,
		publishArticleLine + " --summary=":                                             "summary must not be blank",
		publishArticleLine + " --cover missing.png":                                    "missing.png: no such file",
		publishAdLine + " --url http://example.com":                                    "must be an https:// address",
		publishAdLine + " --placement booking":                                         `placement "booking" must be one of`,
		publishAdLine + " --alt=":                                                      "alternative text must not be blank",
		"publish-ad square.png --placement home --url https://example.com --alt Tires": "square.png: the banner is 50x50 pixels",
		"remove-article 9":                                                             "article 9 does not exist",
		"remove-ad 9":                                                                  "ad 9 does not exist",
		"hide-review 9":                                                                "review 9 does not exist",
		"hide-review first":                                                            `ID "first" must be a number`,
		"dismiss-reports shop 1":                                                       "must be review or ad",
		"dismiss-reports ad 9":                                                         "ad 9 has no reports",
	} {
		_, err := fixture.executeLine(commandLine)
		assert.ErrorContains(t, err, expected, commandLine)
	}
}
