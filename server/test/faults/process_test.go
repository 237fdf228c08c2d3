package faults_test

import (
	"os"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/test/testbinary"
)

func TestServeRefusesToStartWithAMissingOrInvalidSetting(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, override := range []string{"SIGN_IN_SECRET=", "SIGN_IN_SECRET=short", "SIGN_IN_CODES_PER_IP=0", "SMTP_HOST=", "APNS_KEY_ID="} {
		output, err := testbinary.NewCommand(t, f.buildEnvironment(override), "serve").CombinedOutput()

		variable, _, _ := strings.Cut(override, "=")
		require.Error(t, err)
		assert.Contains(t, string(output), variable)
	}
}

func TestBinaryHoldsNoDevelopmentCode(t *testing.T) {
	t.Parallel()
	content, err := os.ReadFile(testbinary.NewCommand(t, nil).Path)
	require.NoError(t, err)

	for _, text := range []string{"machipit/server/dev", "/dev/mail", "/dev/clock", "owner@example.com", "staff@example.com"} {
		assert.False(t, strings.Contains(string(content), text), text)
	}
}

func TestSIGTERMStopsTheServerWhileAPushHangs(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.apns.SetResponder(hangUntilDisconnected)
	instance := f.startInstance("server")
	instance.Send(f.newPushingRequest())
	f.waitUntil("a push is in flight", func() bool { return len(f.apns.Requests()) > 0 })

	exitCode := instance.Stop(syscall.SIGTERM)

	assert.Zero(t, exitCode, instance.ReadLog())
	assert.Zero(t, f.countPushJobs("running"), "the push was not released for another instance")
}
