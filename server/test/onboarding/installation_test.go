// Package onboarding_test runs the operator's commands through the production binary.
package onboarding_test

import (
	"encoding/json"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"machipit/server/api"
	"machipit/server/test/testbinary"
	"machipit/server/test/testdb"
	"machipit/server/test/testsmtp"
)

func TestMain(m *testing.M) {
	os.Exit(testbinary.RunTests(m))
}

// installation is the production binary with a database that starts without tables.
type installation struct {
	t           *testing.T
	environment []string
}

func newInstallation(t *testing.T) installation {
	databaseURL := testdb.Create(t)
	_, err := testdb.Open(t, databaseURL).Pool.Exec(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	require.NoError(t, err)
	return installation{t: t, environment: []string{"DATABASE_URL=" + databaseURL}}
}

func (i installation) runCommand(arguments ...string) string {
	i.t.Helper()
	output, err := testbinary.NewCommand(i.t, i.environment, arguments...).CombinedOutput()
	require.NoError(i.t, err, string(output))
	return string(output)
}

func (i installation) runFailingCommand(arguments ...string) string {
	i.t.Helper()
	output, err := testbinary.NewCommand(i.t, i.environment, arguments...).CombinedOutput()
	require.EqualError(i.t, err, "exit status 1", string(output))
	return string(output)
}

func (i installation) importAreas() string {
	directory := resolvePath(i.t, "../../internal/areaimport/testdata")
	return i.runCommand("import-areas", "--cities", filepath.Join(directory, "cities.csv"),
		"--positions", filepath.Join(directory, "positions.csv"), "--postal-codes", filepath.Join(directory, "postal_codes.csv"))
}

// startServer runs `machipit serve` and returns a guest's client.
func (i installation) startServer() apiClient {
	mailServer := testsmtp.Start(i.t)
	process := testbinary.StartServer(i.t, append(mailServer.Environment(), i.environment...)...)
	return apiClient{t: i.t, process: process, mailServer: mailServer}
}

func resolvePath(t *testing.T, path string) string {
	absolutePath, err := filepath.Abs(path)
	require.NoError(t, err)
	return absolutePath
}

type apiClient struct {
	t          *testing.T
	process    *testbinary.Process
	mailServer *testsmtp.Server
	token      string
}

func (c apiClient) signIn(email string) apiClient {
	c.post("/auth/code", api.SignInCodeRequest{Email: email})
	messages := c.mailServer.Messages()
	code := testsmtp.FindSignInCode(messages[len(messages)-1].Body)
	c.token = decodeJSON[api.Session](c.t, c.post("/auth/verify", api.SignInRequest{Email: email, Code: code})).Token
	return c
}

func (c apiClient) get(path string) []byte {
	return c.sendRequest(http.MethodGet, path, nil)
}

func (c apiClient) post(path string, body any) []byte {
	return c.sendRequest(http.MethodPost, path, body)
}

// sendRequest requires a 2xx status and returns the response body.
func (c apiClient) sendRequest(method, path string, body any) []byte {
	response := c.process.Send(testbinary.Request{Method: method, Path: path, Token: c.token, Body: body})
	require.Equal(c.t, 2, response.Status/100, "%s %s: %s", method, path, response.Body)
	return []byte(response.Body)
}

func decodeJSON[Body any](t *testing.T, content []byte) (body Body) {
	require.NoError(t, json.Unmarshal(content, &body))
	return body
}
