package testbinary

import (
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var listenAddressPattern = regexp.MustCompile(`"address":"([^"]+)"`)

// Process is a running `machipit serve`.
type Process struct {
	baseURL string
	t       testing.TB
	command *exec.Cmd
	logPath string
}

// StartServer runs `machipit serve` on a free loopback port until t ends, and waits until it listens.
func StartServer(t testing.TB, environment ...string) *Process {
	t.Helper()
	process := &Process{t: t, command: NewCommand(t, environment, "serve"), logPath: filepath.Join(t.TempDir(), "server.log")}
	logFile, err := os.Create(process.logPath)
	require.NoError(t, err)
	defer logFile.Close()
	process.command.Stdout, process.command.Stderr = logFile, logFile
	require.NoError(t, process.command.Start())
	t.Cleanup(func() { _ = process.command.Wait() }) // The end of t has killed it, which Wait reports as an error.

	require.EventuallyWithT(t, func(attempt *assert.CollectT) {
		assert.Regexp(attempt, listenAddressPattern, process.ReadLog())
	}, time.Minute, 20*time.Millisecond, "the server did not start")
	process.baseURL = "http://" + listenAddressPattern.FindStringSubmatch(process.ReadLog())[1]
	return process
}

// ReadLog returns all that the process has written to stdout and stderr.
func (p *Process) ReadLog() string {
	content, err := os.ReadFile(p.logPath)
	assert.NoError(p.t, err)
	return string(content)
}

// Stop sends signal, waits for the process to end and returns its exit code, -1 if the signal ended it.
func (p *Process) Stop(signal os.Signal) int {
	p.t.Helper()
	require.NoError(p.t, p.command.Process.Signal(signal))
	_ = p.command.Wait() // The exit code reports the result.
	return p.command.ProcessState.ExitCode()
}
