package contract_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"machipit/server/test/testserver"
)

func assertClientError(t *testing.T, response testserver.Response, name string, cause any) {
	t.Helper()
	assert.Equal(t, 4, response.Status/100, "%s with %s: status %d", name, cause, response.Status)
}

func TestInvalidValueIsRefusedAndWritesNothing(t *testing.T) {
	t.Parallel()
	s := newScenario(newServer(t))
	rowsBefore := dumpRows(t, s.Server)

	for name, valid := range s.requests {
		for _, change := range valid.listMutations(listInvalidValues) {
			assertClientError(t, valid.applyMutation(change).send(), name, change)
		}
	}

	assert.Equal(t, rowsBefore, dumpRows(t, s.Server))
}

func TestMalformedBodyIsRefused(t *testing.T) {
	t.Parallel()
	bodies := map[string][]byte{
		"no body":            {},
		"truncated JSON":     []byte(`{"id": "1`),
		"binary data":        {0xFF, 0xD8, 0x00, 0xFE},
		"deeply nested JSON": bytes.Repeat([]byte("["), 60_000),
		"an oversized body":  bytes.Repeat([]byte(" "), 11<<20),
	}
	for name, valid := range newScenario(newServer(t)).requests {
		if valid.RequestBody == nil {
			continue
		}
		for description, body := range bodies {
			valid.body = body
			assertClientError(t, valid.send(), name, description)
		}
	}
}

func TestUndeclaredContentTypeIsRefused(t *testing.T) {
	t.Parallel()
	for name, valid := range newScenario(newServer(t)).requests {
		if valid.RequestBody == nil {
			continue
		}
		for _, contentType := range []string{"text/plain", "application/x-www-form-urlencoded", "multipart/form-data", ";"} {
			valid.contentType = contentType
			assertClientError(t, valid.send(), name, contentType)
		}
	}
}

func TestUnknownIDIsRefused(t *testing.T) {
	t.Parallel()
	server := newServer(t)

	for name := range newScenario(server).requests {
		// A new scenario, because saveVehicle creates the vehicle that an unknown id names.
		valid := newScenario(server).requests[name]
		for _, change := range valid.listMutations(listUnknownIDs) {
			if response := valid.applyMutation(change).send(); valid.acceptsUnknownID {
				assert.Less(t, response.Status, http.StatusInternalServerError, "%s with %s", name, change)
			} else {
				assertClientError(t, response, name, change)
			}
		}
	}
}

func TestExtremeValueCausesNoServerError(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	for name := range newScenario(server).requests {
		valid := newScenario(server).requests[name]
		valid.send()
		isLimited := valid.hasCountLimit || valid.send().Status >= http.StatusBadRequest
		for _, change := range valid.listMutations(listExtremeValues) {
			if isLimited {
				valid = newScenario(server).requests[name]
			}
			assert.Less(t, valid.applyMutation(change).send().Status, http.StatusInternalServerError, "%s with %s", name, change)
		}
	}
}

func TestStoredExtremeDateBreaksNoRead(t *testing.T) {
	t.Parallel()
	s := newScenario(newServer(t))
	for name, valid := range s.requests {
		for _, change := range valid.listMutations(listExtremeValues) {
			if change.input.Format != "date" || valid.applyMutation(change).send().Status >= http.StatusBadRequest {
				continue
			}
			for readName, read := range s.requests {
				if read.method == http.MethodGet {
					assert.Equal(t, http.StatusOK, read.send().Status, "%s after %s with %s", readName, name, change)
				}
			}
		}
	}
}
