// Package testbinary builds the production binary and runs it as a child process.
package testbinary

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
)

var binaryPath string

// RunTests builds the binary, runs the package's tests and returns the exit code. Call it from TestMain.
func RunTests(m *testing.M) int {
	directory, err := os.MkdirTemp("", "machipit-binary")
	if err != nil {
		fmt.Fprintln(os.Stderr, "create build directory:", err)
		return 1
	}
	defer os.RemoveAll(directory)

	binaryPath = filepath.Join(directory, "machipit")
	if output, err := exec.Command("go", "build", "-o", binaryPath, "machipit/server/cmd/machipit").CombinedOutput(); err != nil {
		fmt.Fprintf(os.Stderr, "build machipit: %v\n%s", err, output)
		return 1
	}
	return m.Run()
}

// NewCommand returns `machipit arguments...`, which is killed when t ends. It inherits no setting of
// the test process, so it cannot reach a real service; environment must supply DATABASE_URL.
func NewCommand(t testing.TB, environment []string, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(t.Context(), binaryPath, arguments...)
	command.Dir = t.TempDir()
	command.Env = append([]string{"HTTP_ADDR=127.0.0.1:0", "SIGN_IN_SECRET=" + strings.Repeat("s", 32)}, environment...)
	return command
}
